import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {spacing} from '../theme/spacing';
import {Card} from './Card';
import {IconDisc} from './IconDisc';
import {ListRow} from './ListRow';

/** A saved PDF. Pressing it calls `onOpen(reportId)`; its children are the trailing icon buttons. */
export function ReportCard({report, systemName, onOpen, children}) {
  const {t} = useTranslation();
  const {formatNumber, formatTimestamp} = useFormat();
  const size =
    report.sizeBytes < 1e6
      ? t('reports.size.kilobytes', {size: Math.ceil(report.sizeBytes / 1e3)})
      : t('reports.size.megabytes', {size: formatNumber(report.sizeBytes / 1e6)});
  const format = report.pageCount ? t('patients.report.pages', {count: report.pageCount}) : t('patients.report.format');
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconDisc name="file-document-outline" />}
        title={t(report.scenarioId ? 'patients.report.titleWithScenario' : 'patients.report.title', {
          system: systemName,
        })}
        subtitle={`${formatTimestamp(report.createdAt)} · ${format} · ${size}`}
        hasChevron={false}
        onPress={() => onOpen(report.id)}
        style={styles.row}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny},
  row: {flex: 1},
});
