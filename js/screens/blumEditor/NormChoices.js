import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/TextField';
import {ToggleRow} from '../../components/ToggleRow';
import {getUnitSuffix, localizeDecimals} from '../../core/format/formatNumber';
import {MAX_FIGURE, NO_NORM, TYPED_NORM, validateDraftRow} from '../../core/systems/selectionDraft';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';

// A mean can be negative, and the decimal keypad of iOS has no minus key.
const SIGNED_KEYBOARD = Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'});

/** Returns a catalog norm with the system that it comes from, such as "82 ± 2° · Steiner". */
export function describeChoice({system, norm}, t) {
  return [norm.text, system.name, norm.isIndicative && t('systems.blum.indicative')].filter(Boolean).join(' · ');
}

function TypedNormFields({row, unit, showsErrors, onChange}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const errors = validateDraftRow(row);
  const firstInvalidField = Object.keys(errors).find((field) => errors[field]);
  const unitText = getUnitSuffix(unit).trim();
  const renderField = (field, textKey, keyboardType) => {
    const label = t(`systems.blum.${field}`);
    return (
      <TextField
        label={unitText ? t('systems.blum.withUnit', {label, unit: unitText}) : label}
        value={row[textKey]}
        onChangeText={(text) => onChange({[textKey]: text})}
        error={showsErrors && errors[field] && t(`systems.blum.errors.${errors[field]}`, {max: MAX_FIGURE})}
        keyboardType={keyboardType}
        autoFocus={showsErrors && field === firstInvalidField}
        autoCorrect={false}
        selectTextOnFocus
        style={!hasLargeText && styles.column}
      />
    );
  };
  return (
    <View style={[styles.fields, !hasLargeText && styles.row]}>
      {renderField('mean', 'meanText', SIGNED_KEYBOARD)}
      {renderField('sd', 'sdText', 'decimal-pad')}
    </View>
  );
}

/** The norms that one draft `row` can take: the catalog's `choices`, a typed one or none. */
export function NormChoices({row, measurement, choices, showsErrors, onChange}) {
  const {t} = useTranslation();
  const definition = localizeDecimals(measurement.definition, useFormat().decimalSeparator);
  const renderOption = (choice, title, subtitle) => (
    <ToggleRow
      key={choice}
      role="radio"
      title={title}
      subtitle={subtitle}
      isOn={row.choice === choice}
      onChange={() => onChange({choice})}
    />
  );
  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <AppText variant="small">{definition}</AppText>
        {choices.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('systems.blum.adultNormHint')}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={t('systems.blum.normFor', {name: measurement.name})}>
        {choices.map((choice) => renderOption(choice.system.id, describeChoice(choice, t), choice.norm.sourceText))}
        {renderOption(NO_NORM, t('systems.blum.noNorm'), t('systems.blum.noNormHint'))}
        {renderOption(TYPED_NORM, t('systems.blum.typedNorm'), t('systems.blum.typedNormHint'))}
      </View>
      {row.choice === TYPED_NORM && (
        <TypedNormFields row={row} unit={measurement.unit} showsErrors={showsErrors} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderTopWidth: 1, borderColor: colors.divider},
  texts: {gap: spacing.tiny, padding: spacing.medium, paddingBottom: spacing.tiny},
  fields: {gap: spacing.small, padding: spacing.medium, paddingTop: 0},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
