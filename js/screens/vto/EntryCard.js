import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {DialogPortal} from '../../components/DialogHost';
import {IconButton} from '../../components/IconButton';
import {PillButton} from '../../components/PillButton';
import {TextField} from '../../components/TextField';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayout} from '../../hooks/useLayout';
import {colors, darkPalette} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {ToneProvider} from '../../theme/ToneProvider';

const MAX_WIDTH = 480;
const TEXT_PROPS = {maxFontSizeMultiplier: 1.4};
const ERROR_OUTLINE_PROPS = {outlineColor: darkPalette.error, activeOutlineColor: darkPalette.error};
// The height of the field's outline, which its label stands above.
const FIELD_HEIGHT = 50;

/**
 * Asks for one line of text, with its `error`, or else its `hint`, underneath. It stands at the top of the screen and
 * is low enough to stay clear of the keyboard in landscape too. Other props go to the field.
 */
export function EntryCard({title, leading, hint, error, submitLabel, isBusy, onSubmit, onClose, ...fieldProps}) {
  const {t} = useTranslation();
  useAnnouncement(error);
  // On iOS, Paper would apply a maxWidth to the card's content and not to its background.
  const width = Math.min(useLayout().width - spacing.huge, MAX_WIDTH);
  return (
    <DialogPortal>
      <Modal visible onDismiss={onClose} style={styles.frame} contentContainerStyle={[styles.card, {width}]}>
        <ToneProvider tone="dark">
          <View role="dialog" aria-label={title}>
            <View style={styles.row}>
              <AppText variant="heading" role="heading" style={styles.title} {...TEXT_PROPS}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.cancel')} onPress={onClose} style={styles.closeButton} />
            </View>
            <View style={[styles.row, styles.fieldRow]}>
              {leading && <View style={styles.besideField}>{leading}</View>}
              <TextField
                autoFocus
                selectTextOnFocus
                disableFullscreenUI
                submitBehavior="submit"
                {...(error && ERROR_OUTLINE_PROPS)}
                onSubmitEditing={onSubmit}
                style={styles.field}
                {...TEXT_PROPS}
                {...fieldProps}
              />
              <View style={styles.besideField}>
                <PillButton label={submitLabel} isBusy={isBusy} onPress={onSubmit} style={styles.submitButton} />
              </View>
            </View>
            {Boolean(error || hint) && (
              <AppText
                variant="small"
                color={error ? 'error' : 'textSecondary'}
                role={error ? 'alert' : undefined}
                style={styles.message}
                {...TEXT_PROPS}>
                {error || hint}
              </AppText>
            )}
          </View>
        </ToneProvider>
      </Modal>
    </DialogPortal>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'flex-start'},
  card: {
    marginTop: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.large,
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.darkDivider,
    backgroundColor: colors.darkSurface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  title: {flex: 1},
  closeButton: {marginRight: -spacing.small},
  fieldRow: {alignItems: 'flex-end'},
  field: {flex: 1, minWidth: 0},
  besideField: {justifyContent: 'center', minHeight: FIELD_HEIGHT},
  submitButton: {minWidth: 64},
  message: {marginTop: spacing.small},
});
