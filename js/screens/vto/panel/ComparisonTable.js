import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {usePanelLayout} from '../usePanelLayout';
import {ComparisonRow, TABLE_TEXT_PROPS, tableStyles} from './ComparisonRow';

const ColumnHeadings = memo(function ColumnHeadings({isStacked}) {
  const {t} = useTranslation();
  const cellStyle = isStacked && tableStyles.stackedCell;
  return (
    <View aria-hidden style={styles.headings}>
      {['before', 'after'].map((column) => (
        <View key={column} style={[tableStyles.value, cellStyle]}>
          <AppText variant="overline" color="textSecondary" {...TABLE_TEXT_PROPS}>
            {t(`vto.table.${column}`)}
          </AppText>
        </View>
      ))}
      <View style={[tableStyles.verdict, cellStyle]} />
    </View>
  );
});

const Footer = memo(function Footer({noteKey}) {
  const {t} = useTranslation();
  return (
    <View style={styles.footer}>
      {noteKey && (
        <AppText variant="caption" color="textSecondary">
          {t(noteKey)}
        </AppText>
      )}
      <PreliminaryLabel />
    </View>
  );
});

function getNoteKey(rows) {
  if (rows.length === 0) {
    return 'vto.table.empty';
  }
  return rows.some(({status, isEstimate}) => status === 'changed' && isEstimate) ? 'vto.table.footnote' : null;
}

const Rows = memo(function Rows({rows}) {
  const {hasLargeText} = useLayout();
  const isStacked = usePanelLayout().isNarrow || hasLargeText;
  return (
    <>
      {rows.length > 0 && <ColumnHeadings isStacked={isStacked} />}
      {rows.map((row) => (
        <ComparisonRow key={row.id} row={row} isStacked={isStacked} />
      ))}
      <Footer noteKey={getNoteKey(rows)} />
    </>
  );
});

/**
 * The values before and after the moves, which scroll with their `header`. `rows` come sorted. They render at a low
 * priority, so that the controls and the drawing respond first.
 */
export function ComparisonTable({rows, header, contentContainerStyle, style}) {
  const deferredRows = useDeferredValue(rows, null);
  return (
    <ScrollView testID="vtoTable" style={style} contentContainerStyle={[styles.content, contentContainerStyle]}>
      {header}
      <View aria-busy={deferredRows !== rows}>{deferredRows && <Rows rows={deferredRows} />}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.medium},
  headings: {flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: spacing.tiny},
  footer: {gap: spacing.medium, marginTop: spacing.medium},
});
