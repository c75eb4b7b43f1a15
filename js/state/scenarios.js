import {createSelector} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {getLabelLength, MAX_LABEL_LENGTH, normalizeLabel} from '../core/patients/validatePatient';
import {editCasework, selectCasework} from './casework';
import {createThunk} from './createThunk';
import {AppError} from './errors';
import {sortNewestFirst} from './sortNewestFirst';

/**
 * Returns the patient's VTO scenarios, newest first: those of `systemId`, or all when it is omitted. `isReference`
 * selects those made on a sample's reference points in place of those made on the user's.
 */
export const selectScenarios = createSelector(
  [
    (state, patientId) => selectCasework(state, patientId).scenarios,
    (state, patientId, systemId) => systemId,
    (state, patientId, systemId, isReference) => Boolean(isReference),
  ],
  (scenarios, systemId, isReference) =>
    sortNewestFirst(Object.values(scenarios), 'createdAt').filter(
      (scenario) => (systemId === undefined || scenario.systemId === systemId) && scenario.isReference === isReference,
    ),
);

function parseName(name) {
  const nameLength = getLabelLength(name);
  if (nameLength === 0 || nameLength > MAX_LABEL_LENGTH) {
    const message = `name must have 1 to ${MAX_LABEL_LENGTH} characters, not ${nameLength}.`;
    throw new AppError(nameLength === 0 ? 'nameRequired' : 'nameTooLong', message);
  }
  return normalizeLabel(name);
}

/** Saves a new scenario, or replaces the one with `scenarioId`. Resolves to its id. */
export const saveScenario = createThunk(
  'scenarios/save',
  ({patientId, systemId, scenarioId, name, moves, frame = null, isReference = false}, {dispatch}) =>
    dispatch(
      editCasework(patientId, ({scenarios}) => {
        const id = scenarioId ?? uuid.v4();
        const createdAt = scenarios[id]?.createdAt ?? new Date().toISOString();
        scenarios[id] = {
          id,
          systemId,
          name: parseName(name),
          moves: moves.map((move) => ({...move})),
          frame,
          isReference,
          createdAt,
        };
        return id;
      }),
    ),
);

export const renameScenario = createThunk('scenarios/rename', ({patientId, scenarioId, name}, {dispatch}) =>
  dispatch(
    editCasework(patientId, ({scenarios}) => {
      if (!scenarios[scenarioId]) {
        throw new AppError('notFound', `No scenario has the id "${scenarioId}".`);
      }
      scenarios[scenarioId].name = parseName(name);
    }),
  ),
);

export const deleteScenario = createThunk('scenarios/delete', ({patientId, scenarioId}, {dispatch}) =>
  dispatch(
    editCasework(patientId, ({scenarios}) => {
      delete scenarios[scenarioId];
    }),
  ),
);
