import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

/** Asks before unsaved work is left behind. `guard` comes from useLeaveGuard; other props go to ConfirmDialog. */
export function LeaveDialog({guard, ...dialogProps}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isAsking}
      isDestructive
      title={t('common.leave.title')}
      confirmLabel={t('common.leave.discard')}
      cancelLabel={t('common.leave.keepEditing')}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
      {...dialogProps}
    />
  );
}
