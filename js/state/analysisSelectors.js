import {createSelector} from '@reduxjs/toolkit';
import {analyzeCase} from '../catalog/analysis';
import {selectDecimalSeparator} from './appSlice';
import {selectNotVisibleCodes, selectPoints, selectTypedValues} from './landmarkSelectors';
import {selectPatient} from './patientSelectors';
import {selectSystem} from './tracingSelectors';

function buildCase(patient, points, notVisibleCodes, typedValues) {
  if (!patient || !points) {
    return null;
  }
  const {mmPerPx, sex, ageYears, isNaturalHeadPosition} = patient;
  return {points, notVisibleCodes, mmPerPx, sex, ageYears, isNaturalHeadPosition, typedValues};
}

const selectTracedCase = createSelector(
  [selectPatient, selectPoints, selectNotVisibleCodes, selectTypedValues],
  buildCase,
);

const selectReferenceCase = createSelector([selectPatient, selectTypedValues], (patient, typedValues) =>
  buildCase(patient, patient?.referencePoints, [], typedValues),
);

/** Returns the engine's input, or null for an unknown patient. `isReference` uses a sample's reference points. */
export function selectCase(state, patientId, isReference = false) {
  return isReference ? selectReferenceCase(state, patientId) : selectTracedCase(state, patientId);
}

export const selectAnalysis = createSelector(
  [
    (state, patientId, systemId) => selectSystem(state, systemId),
    (state, patientId, systemId, isReference) => selectCase(state, patientId, isReference),
    selectDecimalSeparator,
  ],
  (system, patientCase, decimalSeparator) => patientCase && analyzeCase(system, patientCase, {decimalSeparator}),
);
