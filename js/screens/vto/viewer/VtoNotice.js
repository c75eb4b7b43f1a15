import {useTranslation} from 'react-i18next';
import {ViewerNotice} from '../../../components/viewer/ViewerNotice';
import {FIELD_UNITS} from '../../../components/vto/vtoTexts';
import {MOVE_LIMITS} from '../../../core/vto/moves';
import {useFormat} from '../../../hooks/useFormat';

/** Shows the editor's `notice`: that a move was limited, the original restored or a scenario saved. */
export function VtoNotice({notice, onUndoReset, onExport, onDismiss}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  if (notice.type === 'clamped') {
    const limit = formatQuantity(MOVE_LIMITS[notice.field], FIELD_UNITS[notice.field], {trimsZeros: true});
    const texts = {title: t('vto.clamped.title', {limit}), message: t(`vto.clamped.${notice.field}`)};
    return <ViewerNotice icon="alert-outline" color="warning" {...texts} onDismiss={onDismiss} />;
  }
  if (notice.type === 'reset') {
    const texts = {title: t('vto.resetDone.title'), message: t('vto.resetDone.message')};
    return <ViewerNotice icon="restore" {...texts} actionLabel={t('vto.resetDone.undo')} onAction={onUndoReset} />;
  }
  const texts = {title: t('vto.saved.title'), message: t('vto.saved.message'), actionLabel: t('vto.actions.export')};
  return <ViewerNotice icon="check-circle-outline" {...texts} onAction={onExport} />;
}
