import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {useMeasuredSize} from '../hooks/useMeasuredSize';
import {radii, spacing} from '../theme/spacing';
import {AppText} from './AppText';
import {DialogPortal} from './DialogHost';
import {PillButton} from './PillButton';

const MAX_WIDTH = 420;

/** Stays above the keyboard. The size is in points, because on iOS Paper ignores a maxWidth or a relative maxHeight. */
function DialogFrame({onDismiss, children}) {
  const windowSize = useLayout();
  const insets = useSafeAreaInsets();
  const [uncoveredSize, measureProps] = useMeasuredSize();
  const {width, height} = uncoveredSize ?? windowSize;
  const sizeStyle = {
    width: Math.min(width - 2 * spacing.large, MAX_WIDTH),
    maxHeight: height - insets.top - insets.bottom - spacing.large,
  };
  // A field on the screen behind would otherwise keep the focus and its keyboard.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <DialogPortal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View {...measureProps} style={styles.fill}>
          <Dialog visible onDismiss={onDismiss} testID="confirmDialog" style={[styles.dialog, sizeStyle]}>
            {children}
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </DialogPortal>
  );
}

function DialogActions({confirmLabel, cancelLabel, isDestructive, isBusy, onConfirm, onCancel}) {
  const {t} = useTranslation();
  return (
    <View style={styles.actions}>
      <PillButton variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      <PillButton
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </View>
  );
}

/**
 * Asks before an action. Its children, such as a checkbox row, follow the message. With `hasTextInput` the actions
 * scroll too, which leaves the height above the keyboard to the fields.
 */
export function ConfirmDialog({isVisible, title, message, hasTextInput, children, ...actionProps}) {
  if (!isVisible) {
    return null;
  }
  const actions = <DialogActions {...actionProps} />;
  return (
    <DialogFrame onDismiss={actionProps.onCancel}>
      <View role="alertdialog" aria-label={title} style={styles.body}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </View>
          {hasTextInput && actions}
        </ScrollView>
        {!hasTextInput && actions}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  dialog: {alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, borderRadius: radii.panel},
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
