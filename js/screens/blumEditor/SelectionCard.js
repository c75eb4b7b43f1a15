import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listNormChoices} from '../../catalog/blumSelection';
import {getMeasurement} from '../../catalog/measurements';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {MeasurementSketch} from '../../components/MeasurementSketch';
import {formatNorm} from '../../core/norms/formatNorm';
import {isDraftRowValid, toSelectionEntry, TYPED_NORM} from '../../core/systems/selectionDraft';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {describeChoice, NormChoices} from './NormChoices';

const SKETCH_SIZE = 48;

function describeNorm(row, {choices, unit, decimalSeparator, t}) {
  if (row.choice !== TYPED_NORM) {
    const choice = choices.find(({system}) => system.id === row.choice);
    return choice ? describeChoice(choice, t) : t('systems.blum.noNorm');
  }
  return isDraftRowValid(row)
    ? `${formatNorm(toSelectionEntry(row), unit, {decimalSeparator, t})} · ${t('systems.blum.typedNorm')}`
    : t('systems.blum.errors.invalidRow');
}

/** One selected measurement with its norm. It expands to the choice of norm. */
export const SelectionCard = memo(function SelectionCard({row, isExpanded, showsErrors, onExpand, onChange, onRemove}) {
  const {t} = useTranslation();
  const {decimalSeparator} = useFormat();
  const {hasLargeText} = useLayout();
  const {measurementId} = row;
  const measurement = getMeasurement(measurementId);
  const choices = useMemo(() => listNormChoices(measurementId, decimalSeparator), [measurementId, decimalSeparator]);
  const restingBorderColor = isExpanded ? 'brand' : 'divider';
  return (
    <Card
      testID={`selectionCard-${measurementId}`}
      borderColor={showsErrors && !isDraftRowValid(row) ? 'error' : restingBorderColor}>
      <View style={styles.header}>
        <ListRow
          leading={!hasLargeText && <MeasurementSketch measurementId={measurementId} size={SKETCH_SIZE} />}
          title={measurement.name}
          subtitle={describeNorm(row, {choices, unit: measurement.unit, decimalSeparator, t})}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : measurementId)}
          style={[styles.summary, hasLargeText && styles.sketchlessSummary]}
        />
        <IconButton
          icon="minus-circle-outline"
          size={22}
          color="textSecondary"
          label={t('systems.blum.remove', {name: measurement.name})}
          onPress={() => onRemove(measurementId)}
        />
      </View>
      {isExpanded && (
        <NormChoices
          row={row}
          measurement={measurement}
          choices={choices}
          showsErrors={showsErrors}
          onChange={(changes) => onChange(measurementId, changes)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny},
  summary: {flex: 1, paddingVertical: spacing.small, paddingLeft: spacing.small, paddingRight: spacing.tiny},
  sketchlessSummary: {paddingLeft: spacing.medium},
});
