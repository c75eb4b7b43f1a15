import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';

export function NoReports() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('patients.detail.noReportsTitle')}
      message={t('patients.detail.noReportsMessage')}
    />
  );
}
