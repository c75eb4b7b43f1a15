import {seedPractice} from '../../../dev/seedPractice';
import {scorePoint} from '../../catalog/practice';
import {getSample} from '../../catalog/samples';
import {openPatient} from '../../state/casework';
import {selectPoints} from '../../state/landmarkSelectors';
import {
  openPractice,
  resetPractice,
  saveAttempts,
  selectPracticeProgress,
  selectPracticeSchedule,
  selectPracticeStatus,
} from '../../state/practice';
import {createTestApp} from '../support/createTestApp';

const HISTORY_KEY = 'practiceHistory/learner';
const sample = getSample('adam');

function saveLowAttempt(code, distanceMm, roundId = 'round') {
  const {x, y} = sample.referencePoints[code];
  return saveAttempts({roundId, attempts: [scorePoint(sample, code, {x, y: y + distanceMm / sample.mmPerPx})]});
}

async function readPracticeTexts({services: {keyValueStorage}}) {
  const keys = [HISTORY_KEY, 'practiceSchedule/learner'];
  const textByKey = await keyValueStorage.getMany(keys);
  return keys.map((key) => textByKey[key] ?? null);
}

let app;

beforeEach(async () => {
  app = await createTestApp();
});

it('reads the schedule at launch, but not the history', async () => {
  await app.runThunk(saveLowAttempt('S', 0));
  const restartedApp = await app.restart();
  expect(restartedApp.select(selectPracticeSchedule).S.isOnTarget).toBe(true);
  expect(restartedApp.select(selectPracticeStatus)).toBe('loading');
});

it('adds attempts made before the history has loaded to the stored ones', async () => {
  await app.runThunk(saveLowAttempt('S', 0));
  const restartedApp = await app.restart();
  await Promise.all([restartedApp.runThunk(saveLowAttempt('S', 1)), restartedApp.runThunk(saveLowAttempt('S', 2))]);
  expect(restartedApp.select(selectPracticeProgress).landmarks[0].attemptCount).toBe(3);
});

it('gives the mean error of each round', async () => {
  await app.runThunk(saveLowAttempt('S', 2, 'first'));
  await app.runThunk(saveLowAttempt('N', 4, 'first'));
  await app.runThunk(saveAttempts({roundId: 'first', attempts: [scorePoint(sample, 'A', null)]}));
  await app.runThunk(saveLowAttempt('S', 1, 'second'));
  expect(app.select(selectPracticeProgress).trendMm).toEqual([3, 1]);
});

it('suggests the weak landmarks, the largest error first', async () => {
  await app.runThunk(saveLowAttempt('S', 0));
  await app.runThunk(saveLowAttempt('N', 3));
  await app.runThunk(saveLowAttempt('Po', 9));
  expect(app.select(selectPracticeProgress).nextLandmarks.map(({code}) => code)).toEqual(['Po', 'N']);
});

it('reports a consistent bias', async () => {
  for (const distanceMm of [3, 4, 2, 5, 3]) {
    await app.runThunk(saveLowAttempt('Po', distanceMm));
  }
  expect(app.select(selectPracticeProgress).landmarks[0].biasDirections).toEqual(['low']);
});

it("leaves the sample's tracing untouched", async () => {
  await app.runThunk(saveLowAttempt('S', 0));
  await app.runThunk(openPatient('adam'));
  expect(app.select(selectPoints, 'adam')).toEqual({});
});

it('stores no more after 3,000 attempts than after 1,000, and under 100 KB', async () => {
  const measureSize = async () => (await readPracticeTexts(app)).join('').length;
  await seedPractice(app.runThunk, {attemptCount: 1000, landmarkCount: 95});
  const firstSize = await measureSize();
  await seedPractice(app.runThunk, {attemptCount: 2000, landmarkCount: 95});
  expect(await measureSize()).toBeLessThan(Math.min(firstSize * 1.02, 100000));
});

it('deletes both records on a reset', async () => {
  await app.runThunk(saveLowAttempt('S', 0));
  await app.runThunk(resetPractice());
  expect(await readPracticeTexts(app)).toEqual([null, null]);
});

describe('a damaged history', () => {
  beforeEach(() => app.services.keyValueStorage.setMany({[HISTORY_KEY]: '{'}));

  it('is reported', async () => {
    await app.runThunk(openPractice());
    expect(app.select(selectPracticeStatus)).toBe('unreadable');
  });

  it('is not overwritten by an attempt', async () => {
    await expect(app.runThunk(saveLowAttempt('S', 0))).rejects.toMatchObject({code: 'recordUnreadable'});
    expect(await readPracticeTexts(app)).toEqual(['{', null]);
  });

  it('is removed by a reset', async () => {
    await app.runThunk(openPractice());
    await app.runThunk(resetPractice());
    expect(app.select(selectPracticeStatus)).toBe('ready');
  });
});
