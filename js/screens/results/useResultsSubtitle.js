import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {usePatientText} from '../../hooks/usePatientText';

/** Returns "Bianca · 15 years", after "Reference tracing" or "View only" where one applies. */
export function useResultsSubtitle({patient, isReference, isViewOnly}, {hasDate = false} = {}) {
  const {t} = useTranslation();
  const {describeAge} = usePatientText();
  const {formatDate} = useFormat();
  return [
    isReference && t('results.referenceTracing'),
    isViewOnly && t('patients.viewOnly'),
    patient.label,
    patient.ageYears !== null && describeAge(patient.ageYears),
    hasDate && patient.takenAt && formatDate(patient.takenAt),
  ]
    .filter(Boolean)
    .join(' · ');
}
