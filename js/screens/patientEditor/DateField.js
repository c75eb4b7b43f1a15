import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {getToday} from '../../core/patients/calendarDates';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme/colors';
import {paperTheme} from '../../theme/paperTheme';
import {radii, spacing} from '../../theme/spacing';

/** An optional date up to today, chosen in the platform's picker. `value` is YYYY-MM-DD or null. */
export function DateField({label, clearLabel, value, isInvalid, onChange, style}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {DatePicker} = useServices().components;
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatDate(value) : t('patients.editor.dateNotSet');

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View style={style}>
      <View style={[styles.field, isInvalid && styles.invalid]}>
        <Touchable
          aria-label={t('patients.editor.dateName', {label, value: valueText})}
          onPress={openPicker}
          style={styles.button}>
          <View style={styles.texts}>
            <AppText variant="caption" color={isInvalid ? 'error' : 'textSecondary'}>
              {label}
            </AppText>
            <AppText color={value ? 'textPrimary' : 'textSecondary'}>{valueText}</AppText>
          </View>
          {!value && <Icon name="calendar-blank-outline" size={20} color="textSecondary" style={styles.icon} />}
        </Touchable>
        {value && (
          <IconButton icon="close" size={20} color="textSecondary" label={clearLabel} onPress={() => onChange(null)} />
        )}
      </View>
      {isOpen && (
        <DatePicker
          value={value}
          maximumDate={getToday()}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: paperTheme.colors.outline,
    borderRadius: radii.card,
  },
  invalid: {borderColor: colors.error},
  button: {flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 54, borderRadius: radii.card},
  texts: {flex: 1, paddingLeft: spacing.medium, paddingVertical: spacing.tiny},
  icon: {marginRight: spacing.medium},
});
