import {
  deleteReport,
  mailReport,
  saveReport,
  selectPatientReports,
  selectReport,
  shareReport,
} from '../../state/reports';
import {createSeededApp, prepareReport} from '../support/createSeededApp';

let app;

beforeEach(async () => {
  app = await createSeededApp();
});

const saveFile = (temporaryUri) =>
  app.runThunk(saveReport({patientId: 'adam', systemId: 'steiner', temporaryUri, fileName: 'Report.pdf'}));

it('records the size of the stored file and removes the temporary one', async () => {
  const {uri, sizeBytes} = app.select(selectReport, await app.runThunk(await prepareReport(app, 'adam')));
  expect(await app.services.fileSystem.getFileSize(uri)).toBe(sizeBytes);
  expect(app.device.temporaryFiles.size).toBe(0);
});

it.each(['', '%PDF-1.4\n1 0 obj'])('refuses the incomplete PDF %j and keeps no file', async (text) => {
  const uri = app.services.fileSystem.writeTemporaryFile('report.pdf', Buffer.from(text));
  await expect(saveFile(uri)).rejects.toMatchObject({code: 'pdfFailed'});
  expect([app.select(selectPatientReports, 'adam'), app.device.temporaryFiles.size]).toEqual([[], 0]);
});

it('names full storage when the PDF library wrote no file', async () => {
  app.services.setSwitches({isStorageFull: true});
  await expect(saveFile('file:///cache/absent.pdf')).rejects.toMatchObject({code: 'storageFull'});
});

it("shares a cached copy under the report's name", async () => {
  await app.runThunk(shareReport(app.reportId));
  expect(app.services.calls.share).toEqual([
    {uri: expect.stringMatching(/\/cache\/.*\/Report\.pdf$/), mimeType: 'application/pdf'},
  ]);
});

it('keeps a shared copy when another report is deleted', async () => {
  const otherReportId = await app.runThunk(await prepareReport(app, 'adam'));
  await app.runThunk(shareReport(app.reportId));
  await app.runThunk(deleteReport(otherReportId));
  expect([...app.device.temporaryFiles.keys()]).toEqual([app.services.calls.share[0].uri]);
});

it('deletes a shared copy with its report', async () => {
  await app.runThunk(shareReport(app.reportId));
  await app.runThunk(deleteReport(app.reportId));
  expect(app.device.temporaryFiles.size).toBe(0);
});

it('deletes a shared copy at the next launch', async () => {
  await app.runThunk(shareReport(app.reportId));
  await app.restart();
  expect(app.device.temporaryFiles.size).toBe(0);
});

it('attaches the report to a mail', async () => {
  await app.runThunk(mailReport({reportId: app.reportId, subject: 'Referral'}));
  expect(app.services.calls.mail).toEqual([
    {subject: 'Referral', attachmentUri: expect.stringMatching(/Report\.pdf$/)},
  ]);
});

it('says when there is no mail account', async () => {
  app.services.setSwitches({hasMailAccount: false});
  await expect(app.runThunk(mailReport({reportId: app.reportId}))).rejects.toMatchObject({code: 'mailUnavailable'});
});

it("says when a report's file has gone", async () => {
  await app.device.documents.deleteMany(app.device.documents.getKeys());
  await expect(app.runThunk(shareReport(app.reportId))).rejects.toMatchObject({code: 'fileMissing'});
});
