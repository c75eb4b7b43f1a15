import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';

export function DeleteReportDialog({report, onConfirm, onCancel}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('reports.delete.title')}
      message={t('reports.delete.message', {fileName: report.fileName})}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
