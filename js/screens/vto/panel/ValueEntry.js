import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {PillButton} from '../../../components/PillButton';
import {TextField} from '../../../components/TextField';
import {FIELD_UNITS, describeDirection} from '../../../components/vto/vtoTexts';
import {parseDecimal} from '../../../core/format/parseDecimal';
import {MOVE_LIMITS} from '../../../core/vto/moves';
import {useFormat} from '../../../hooks/useFormat';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';
import {ToneProvider} from '../../../theme/ToneProvider';

const TEXT_PROPS = {maxFontSizeMultiplier: 1.4};
const EXAMPLE_VALUE = -2.5;

function toggleSign(text) {
  const unsignedText = text.replace(/^\s*[+−–—-]/, '');
  return /^\s*[−–—-]/.test(text) ? unsignedText : `−${unsignedText}`;
}

/**
 * Takes a typed value for one `field` of `segment`. It stands at the top of the screen and is low enough to stay clear
 * of the keyboard in landscape too. The decimal keypad of iOS has no minus key, so a button changes the sign.
 */
export function ValueEntry({segment, field, value, onSubmit, onClose}) {
  const {t} = useTranslation();
  const {formatNumber, formatQuantity} = useFormat();
  const [text, setText] = useState(value === 0 ? '' : formatNumber(value, {trimsZeros: true}));
  const [isInvalid, setIsInvalid] = useState(false);
  const name = t(`vto.fields.${field}`);
  const unit = FIELD_UNITS[field];
  const hint = t('vto.entry.hint', {
    positive: describeDirection(segment, field, 1, t).toLowerCase(),
    negative: describeDirection(segment, field, -1, t).toLowerCase(),
    limit: formatQuantity(MOVE_LIMITS[field], unit, {trimsZeros: true}),
  });
  const changeText = (nextText) => {
    setText(nextText);
    setIsInvalid(false);
  };
  const submit = () => {
    const typedValue = parseDecimal(text);
    if (typedValue === null) {
      setIsInvalid(true);
    } else {
      onSubmit(field, typedValue);
      onClose();
    }
  };
  return (
    <Portal>
      <Modal visible onDismiss={onClose} style={styles.frame} contentContainerStyle={styles.card}>
        <ToneProvider tone="dark">
          <View role="dialog" aria-label={name}>
            <View style={styles.row}>
              <AppText variant="heading" role="heading" style={styles.fill} {...TEXT_PROPS}>
                {t(`vto.segments.${segment}`)}
              </AppText>
              <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
            </View>
            <View style={styles.row}>
              <IconButton
                icon="plus-minus-variant"
                isFilled
                label={t('vto.entry.changeSign')}
                onPress={() => changeText(toggleSign(text))}
              />
              <TextField
                label={t('vto.entry.label', {field: name, unit})}
                inputMode="decimal"
                autoFocus
                selectTextOnFocus
                disableFullscreenUI
                submitBehavior="submit"
                value={text}
                onChangeText={changeText}
                onSubmitEditing={submit}
                style={styles.field}
                {...TEXT_PROPS}
              />
              <PillButton label={t('vto.entry.apply')} onPress={submit} style={styles.apply} />
            </View>
            <AppText
              variant="small"
              color={isInvalid ? 'error' : 'textSecondary'}
              role={isInvalid ? 'alert' : undefined}
              style={styles.hint}
              {...TEXT_PROPS}>
              {isInvalid ? t('vto.entry.invalid', {example: formatNumber(EXAMPLE_VALUE)}) : hint}
            </AppText>
          </View>
        </ToneProvider>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'flex-start'},
  card: {
    width: '94%',
    maxWidth: 440,
    marginTop: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.medium,
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.darkDivider,
    backgroundColor: colors.darkSurface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  fill: {flex: 1},
  field: {flex: 1, minWidth: 0, marginTop: -6},
  apply: {minWidth: 64},
  hint: {marginTop: spacing.small},
});
