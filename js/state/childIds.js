import uuid from 'react-native-uuid';

// The ids of a patient's reports and files start with the patient's id, so deleting the patient finds them all, even
// those whose record is unreadable.
export function getChildIdPrefix(patientId) {
  return `${patientId}_`;
}

export function getParentId(childId) {
  return childId.split('_')[0];
}

export function createChildId(patientId) {
  return getChildIdPrefix(patientId) + uuid.v4();
}
