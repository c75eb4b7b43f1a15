import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';

const TABLE_MIN_WIDTH = 240;

/** Says whom a norm describes, and marks one that no source confirms. */
function NormLabel({norm, color = 'textSecondary', weight}) {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" color={color} weight={weight}>
      {norm.label}
      {norm.isIndicative && (
        <AppText variant="caption" weight={500} color="warning">{` · ${t('library.reference.indicative')}`}</AppText>
      )}
    </AppText>
  );
}

/** The `norms` that are not tables, side by side. */
export function NormFigures({norms, style}) {
  const {t} = useTranslation();
  const renderFigure = (norm, index) => (
    <View key={index} style={styles.figure}>
      <NormLabel norm={norm} />
      <AppText variant="label" color="primary" isTabular>
        {norm.text ?? t(norm.isFloating ? 'library.reference.individualNorm' : 'library.reference.noNorm')}
      </AppText>
      {norm.scaledText && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {t('library.reference.trueSize', {norm: norm.scaledText})}
        </AppText>
      )}
    </View>
  );
  return (
    <View style={[styles.figures, style]}>
      {norms.filter(({table}) => !table).map(renderFigure)}
      {norms.length === 0 && (
        <AppText variant="small" weight={500} color="textSecondary">
          {t('library.reference.noNorm')}
        </AppText>
      )}
    </View>
  );
}

function TableRow({cells, isHeader}) {
  const renderCell = (cell, index) => (
    <AppText
      key={index}
      variant={isHeader ? 'caption' : 'small'}
      color={isHeader || index === 0 ? 'textSecondary' : 'primary'}
      weight={500}
      isTabular
      maxFontSizeMultiplier={1.4}
      style={index === 0 ? styles.keyCell : styles.valueCell}>
      {cell}
    </AppText>
  );
  return (
    <View accessible style={[styles.tableRow, !isHeader && styles.ruledRow]}>
      {cells.map(renderCell)}
    </View>
  );
}

function NormTable({norm}) {
  return (
    <View style={styles.table}>
      <NormLabel norm={norm} color="textPrimary" weight={600} />
      <TableRow cells={norm.table.columns} isHeader />
      {norm.table.rows.map((cells) => (
        <TableRow key={cells[0]} cells={cells} />
      ))}
    </View>
  );
}

/** The `norms` that vary with age or with another measurement. A wide card stacks the others beside the first. */
export function NormTables({norms}) {
  const {fontScale} = useLayout();
  const tables = norms.filter(({table}) => table).map((norm, index) => <NormTable key={index} norm={norm} />);
  const columnStyle = [styles.tableColumn, {flexBasis: TABLE_MIN_WIDTH * fontScale}];
  return (
    tables.length > 0 && (
      <View style={styles.tables}>
        <View style={columnStyle}>{tables[0]}</View>
        {tables.length > 1 && <View style={columnStyle}>{tables.slice(1)}</View>}
      </View>
    )
  );
}

/** The conditions of `norms`. A note that all of them share is shown once, and any other with its label. */
export function NormNotes({norms}) {
  const isShared = norms.every(({note}) => note === norms[0].note);
  const notes = norms.filter(({note}) => note).map(({label, note}) => (isShared ? note : `${label}: ${note}`));
  return (
    notes.length > 0 && (
      <AppText variant="caption" color="textSecondary" style={styles.notes}>
        {[...new Set(notes)].join('\n')}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.large,
    rowGap: spacing.tiny,
    marginTop: spacing.tiny,
  },
  figure: {maxWidth: '100%'},
  tables: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.small,
    padding: 10,
    paddingTop: 0,
  },
  tableColumn: {flexGrow: 1, flexShrink: 1, gap: spacing.small},
  table: {gap: 2, padding: 10, borderRadius: radii.thumbnail, backgroundColor: colors.surfaceVariant},
  tableRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
  ruledRow: {paddingTop: 2, borderTopWidth: 1, borderColor: colors.divider},
  keyCell: {flex: 2},
  valueCell: {flex: 2.6, textAlign: 'right'},
  notes: {paddingHorizontal: spacing.medium, paddingBottom: 10},
});
