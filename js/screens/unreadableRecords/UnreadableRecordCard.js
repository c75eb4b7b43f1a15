import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {PillButton} from '../../components/PillButton';
import {useLayout} from '../../hooks/useLayout';
import {deleteUnreadableRecord, retryUnreadableRecord} from '../../state/unreadableRecords';
import {spacing} from '../../theme/spacing';

/** `record` is an item of `selectUnreadableRecordDetails`. A failed deletion calls `onError(code)`. */
export function UnreadableRecordCard({record: {key, type, reason, patientLabel, isLocked}, onError}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {hasLargeText} = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const label = patientLabel ?? t('settings.unreadable.unknownPatient');
  const name = t(`settings.unreadable.types.${type}.name`, {label});
  const consequence = t(`settings.unreadable.types.${type}.consequence`, {label});
  const needsUpdate = reason === 'newerVersion';
  const icon = needsUpdate ? 'update' : 'file-alert-outline';

  async function retryRecord() {
    setHasRetryFailed(false);
    await dispatch(retryUnreadableRecord(key));
    // The card of a record that opened is already unmounted.
    setHasRetryFailed(true);
  }

  async function deleteRecord() {
    setIsConfirming(false);
    const {error} = await dispatch(deleteUnreadableRecord(key));
    onError(error?.code ?? null);
  }

  return (
    <Card>
      <ListRow
        leading={!hasLargeText && <IconDisc name={icon} color="warning" backgroundColor="warningContainer" />}
        title={name}
        subtitle={t(`settings.unreadable.reasons.${reason}`)}
      />
      {!needsUpdate && (
        <View style={styles.footer}>
          {hasRetryFailed && <Banner isAnnounced message={t('settings.unreadable.stillUnreadable')} />}
          {isLocked && <Banner icon="lock-outline" message={t('settings.unreadable.locked')} />}
          <View style={styles.actions}>
            <PillButton
              variant="destructive"
              isCompact
              label={t('common.delete')}
              aria-label={t('settings.unreadable.deleteLabel', {name})}
              disabled={isLocked}
              onPress={() => setIsConfirming(true)}
            />
            <PillButton
              variant="outlined"
              isCompact
              label={t('common.tryAgain')}
              aria-label={t('settings.unreadable.retryLabel', {name})}
              onPress={retryRecord}
            />
          </View>
        </View>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('settings.unreadable.deleteTitle')}
        message={t('settings.unreadable.deleteMessage', {consequence})}
        confirmLabel={t('common.delete')}
        onConfirm={deleteRecord}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.small, paddingHorizontal: spacing.medium, paddingBottom: spacing.medium},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.small},
});
