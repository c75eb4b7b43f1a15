import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {radii, spacing} from '../theme/spacing';
import {AppText} from './AppText';
import {PillButton} from './PillButton';

/**
 * Asks before an action. Its children, such as a checkbox row, follow the message. With `hasTextInput` it stands at the
 * top of the screen, clear of the keyboard.
 */
export function ConfirmDialog(props) {
  const {isVisible, title, message, confirmLabel, cancelLabel, isDestructive, isBusy, onConfirm, onCancel, children} =
    props;
  const {t} = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, props.hasTextInput && styles.topAligned]}>
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <PillButton variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
            <PillButton
              variant={isDestructive ? 'destructive' : 'filled'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '86%', borderRadius: radii.panel},
  topAligned: {position: 'absolute', top: 0, marginTop: spacing.small},
  body: {flexShrink: 1},
  content: {gap: spacing.medium, paddingHorizontal: spacing.huge},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.small,
    padding: spacing.large,
  },
});
