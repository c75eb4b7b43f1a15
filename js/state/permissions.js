import {selectIsUnlocked} from './entitlementSlice';
import {AppError} from './errors';
import {selectCanTrace, selectPatient} from './patientSelectors';

export function assertIsUnlocked(state) {
  if (!selectIsUnlocked(state)) {
    throw new AppError('locked', 'The unlock is not owned.');
  }
}

export function assertCanTrace(state, patientId) {
  if (!selectPatient(state, patientId)) {
    throw new AppError('notFound', `No patient has the id "${patientId}".`);
  }
  if (!selectCanTrace(state, patientId)) {
    throw new AppError('locked', `Patient "${patientId}" is read-only while the unlock is not owned.`);
  }
}

export function assertCanEditPatient(state, patientId) {
  assertCanTrace(state, patientId);
  if (selectPatient(state, patientId).isSample) {
    throw new AppError('sampleReadOnly', `Patient "${patientId}" is a sample.`);
  }
}
