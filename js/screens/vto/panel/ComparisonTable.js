import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PreliminaryLabel} from '../../../components/results/PreliminaryLabel';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {usePanelLayout} from '../usePanelLayout';
import {ComparisonRow, TABLE_TEXT_PROPS, tableStyles} from './ComparisonRow';

/** The values before and after the moves. `rows` come sorted, the changed ones first. */
export function ComparisonTable({rows}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const isStacked = usePanelLayout().isNarrow || hasLargeText;
  const cellStyle = isStacked && tableStyles.stackedCell;
  const renderHeading = (key) => (
    <View style={[tableStyles.value, cellStyle]}>
      <AppText variant="overline" color="textSecondary" {...TABLE_TEXT_PROPS}>
        {t(key)}
      </AppText>
    </View>
  );
  const renderFootnote = (key) => (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {t(key)}
    </AppText>
  );
  if (rows.length === 0) {
    return renderFootnote('vto.table.empty');
  }
  return (
    <View>
      <View aria-hidden style={styles.header}>
        {renderHeading('vto.table.before')}
        {renderHeading('vto.table.after')}
        <View style={[tableStyles.verdict, cellStyle]} />
      </View>
      <View role="list" aria-label={t('vto.table.label')} testID="vtoTable">
        {rows.map((row) => (
          <ComparisonRow key={row.id} row={row} isStacked={isStacked} />
        ))}
      </View>
      {rows.some(({status, isEstimate}) => status === 'changed' && isEstimate) && renderFootnote('vto.table.footnote')}
      <View style={styles.footnote}>
        <PreliminaryLabel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: spacing.tiny},
  footnote: {marginTop: spacing.medium},
});
