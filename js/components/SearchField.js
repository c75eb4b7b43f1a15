import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors} from '../theme/colors';
import {MIN_TARGET_SIZE, radii, spacing} from '../theme/spacing';
import {typography} from '../theme/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

/** A pill-shaped search input with a clear button. `label` is both its placeholder and its accessible name. */
export function SearchField({label, value, onChangeText, style}) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('patients.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  focused: {borderColor: colors.primary},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
