import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from './useFormat';

/** Returns the functions that describe a patient in one line. They omit an unknown sex, age or image date. */
export function usePatientText() {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return useMemo(() => {
    const describeAge = (ageYears) => t('patients.age', {count: Math.floor(ageYears)});
    const describeIdentity = ({sex, ageYears}) =>
      [sex !== 'U' && t(`patients.sex.${sex}`), ageYears !== null && describeAge(ageYears)].filter(Boolean).join(', ');
    const describePatient = (patient) =>
      [describeIdentity(patient), patient.takenAt && formatDate(patient.takenAt)].filter(Boolean).join(' · ') ||
      t('patients.noDetails');
    return {describeAge, describeIdentity, describePatient};
  }, [t, formatDate]);
}
