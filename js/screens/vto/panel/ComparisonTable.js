import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {usePanelLayout} from '../usePanelLayout';
import {ComparisonRow, TABLE_TEXT_PROPS, tableStyles} from './ComparisonRow';

const INITIAL_ROW_COUNTS = {phone: 6, tablet: 16};

function ColumnHeadings({isStacked}) {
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
}

function Footer({rows}) {
  const {t} = useTranslation();
  const hasEstimate = rows.some(({status, isEstimate}) => status === 'changed' && isEstimate);
  return (
    <View style={styles.footer}>
      {(hasEstimate || rows.length === 0) && (
        <AppText variant="caption" color="textSecondary">
          {t(hasEstimate ? 'vto.table.footnote' : 'vto.table.empty')}
        </AppText>
      )}
      <PreliminaryLabel />
    </View>
  );
}

/** The values before and after the moves, in a list that scrolls with its `header`. `rows` come sorted. */
export function ComparisonTable({rows, header, ...listProps}) {
  const {isTablet, hasLargeText} = useLayout();
  const isStacked = usePanelLayout().isNarrow || hasLargeText;
  const renderRow = useCallback(({item}) => <ComparisonRow row={item} isStacked={isStacked} />, [isStacked]);
  return (
    <FlatList
      testID="vtoTable"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNTS[isTablet ? 'tablet' : 'phone']}
      windowSize={3}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {rows.length > 0 && <ColumnHeadings isStacked={isStacked} />}
        </View>
      }
      ListFooterComponent={<Footer rows={rows} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.medium},
  headings: {flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: spacing.tiny},
  footer: {gap: spacing.medium, marginTop: spacing.medium},
});
