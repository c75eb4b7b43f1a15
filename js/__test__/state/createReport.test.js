import {createReport, selectPatientReports} from '../../state/reports';
import {createTestApp} from '../support/createTestApp';

const REPORT = {
  patientId: 'adam',
  systemId: 'steiner',
  html: '<p>Report</p>',
  fileName: 'Report',
  pageWidthPt: 595,
  pageHeightPt: 842,
};

it('stores the printed document as a report', async () => {
  const app = await createTestApp();
  const reportId = await app.runThunk(createReport(REPORT));
  expect(app.select(selectPatientReports, 'adam')).toMatchObject([{id: reportId, fileName: 'Report.pdf'}]);
});

it('leaves no file when printing times out after a partial write', async () => {
  const app = await createTestApp();
  app.services.pdfGenerator.generatePdf = async () => {
    app.services.fileSystem.writeTemporaryFile('report.pdf', Uint8Array.of(1));
    throw new Error('Promise timed out');
  };
  await expect(app.runThunk(createReport(REPORT))).rejects.toMatchObject({code: 'pdfFailed'});
  expect([app.device.temporaryFiles.size, app.device.documents.getKeys()]).toEqual([0, []]);
});

it('names full storage as the cause', async () => {
  const app = await createTestApp();
  app.services.setSwitches({isStorageFull: true});
  await expect(app.runThunk(createReport(REPORT))).rejects.toMatchObject({code: 'storageFull'});
});
