import {createSelector} from '@reduxjs/toolkit';
import {getToday} from '../core/patients/calendarDates';
import {addAttempt, addTest, EMPTY_HISTORY} from '../core/practice/history';
import {summarizeProgress} from '../core/practice/summarizeProgress';
import {createAutosaveThunk, createThunk} from './createThunk';
import {selectRecord, selectUnreadableReason} from './records/recordsSlice';
import {deleteRecords, loadRecord, saveRecords} from './records/recordThunks';

// Home needs only the schedule, so the larger history is a record of its own that is loaded on demand.
const SCHEDULE_RECORD = {type: 'practiceSchedule', id: 'learner'};
const HISTORY_RECORD = {type: 'practiceHistory', id: 'learner'};
const EMPTY_SCHEDULE = {};

const selectValue = (state, {type, id}) => selectRecord(state, type, id);
const selectHistory = (state) => selectValue(state, HISTORY_RECORD) ?? EMPTY_HISTORY;

export const selectPracticeSchedule = (state) => selectValue(state, SCHEDULE_RECORD) ?? EMPTY_SCHEDULE;

export const selectPracticeProgress = createSelector([selectPracticeSchedule, selectHistory], summarizeProgress);

/** Returns "loading", "ready" or "unreadable". */
export function selectPracticeStatus(state) {
  if ([SCHEDULE_RECORD, HISTORY_RECORD].some(({type, id}) => selectUnreadableReason(state, type, id))) {
    return 'unreadable';
  }
  return selectValue(state, HISTORY_RECORD) ? 'ready' : 'loading';
}

/** Loads the practice history unless it is loaded already, and retries a record that could not be read. */
export const openPractice = createThunk('practice/open', async (_, {dispatch, getState}) => {
  if (selectPracticeStatus(getState()) !== 'ready') {
    await dispatch(loadRecord(SCHEDULE_RECORD));
    await dispatch(loadRecord({...HISTORY_RECORD, defaultValue: EMPTY_HISTORY}));
  }
});

/** Stores scored `attempts` as part of the round `roundId`, with the `{systemId, score, durationSeconds}` of a `test`. */
export const saveAttempts = createAutosaveThunk(
  'practice/saveAttempts',
  async ({roundId, attempts, test}, {dispatch, getState}) => {
    await dispatch(openPractice());
    const today = getToday();
    const {schedule, history} = attempts.reduce(
      (progress, attempt) => addAttempt(progress, attempt, {roundId, today}),
      {schedule: selectPracticeSchedule(getState()), history: selectHistory(getState())},
    );
    await dispatch(
      saveRecords([
        {...SCHEDULE_RECORD, value: schedule},
        {...HISTORY_RECORD, value: test ? addTest(history, {...test, takenOn: today}) : history},
      ]),
    );
  },
);

/** Deletes all practice progress, readable or not. */
export function deletePracticeData() {
  return async (dispatch) => {
    await dispatch(deleteRecords([SCHEDULE_RECORD, HISTORY_RECORD]));
    await dispatch(openPractice());
  };
}

export const resetPractice = createThunk('practice/reset', (_, {dispatch}) => dispatch(deletePracticeData()));
