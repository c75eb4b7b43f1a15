import {selectAnalysis} from '../../state/analysisSelectors';
import {openPatient} from '../../state/casework';
import {pickImage} from '../../state/imageThunks';
import {selectPoints} from '../../state/landmarkSelectors';
import {shareReport} from '../../state/reports';
import {createSeededApp} from '../support/createSeededApp';
import {createTestApp} from '../support/createTestApp';
import {describeAppData} from '../support/describeAppData';
import {WRITE_OPERATIONS} from '../support/writeOperations';

describe('after revocation', () => {
  let app;

  beforeEach(async () => {
    app = await createSeededApp();
    await app.services.billing.revokePurchase();
  });

  it.each(Object.entries(WRITE_OPERATIONS))('refuses to %s', async (operationName, createThunk) => {
    const expectedData = await describeAppData(app);
    await expect(app.runThunk(await createThunk(app))).rejects.toMatchObject({code: 'locked'});
    expect(await describeAppData(await app.restart())).toEqual(expectedData);
  });

  it("still shows a user patient's results", async () => {
    await app.runThunk(openPatient(app.patientId));
    expect(app.select(selectAnalysis, app.patientId, 'steiner').rowsById.sna.value).toEqual(expect.any(Number));
  });

  it('still shares a saved report', async () => {
    await app.runThunk(shareReport(app.reportId));
    expect(app.services.calls.share).toHaveLength(1);
  });
});

it.each(['edit a patient', 'replace the image', 'delete a patient', 'set the calibration', 'clear the calibration'])(
  'refuses to %s for a sample, even when unlocked',
  async (operationName) => {
    const app = await createTestApp({isUnlocked: true});
    const thunk = await WRITE_OPERATIONS[operationName]({...app, patientId: 'adam'});
    await expect(app.runThunk(thunk)).rejects.toMatchObject({code: 'sampleReadOnly'});
  },
);

it('traces a sample without the unlock', async () => {
  const app = await createTestApp();
  await app.runThunk(WRITE_OPERATIONS['place a point']({patientId: 'adam'}));
  expect(app.select(selectPoints, 'adam')).toEqual({S: {x: 1.25, y: 2.5}});
});

it('refuses to import without the unlock', async () => {
  const app = await createTestApp();
  await expect(app.runThunk(pickImage({source: 'files'}))).rejects.toMatchObject({code: 'locked'});
});
