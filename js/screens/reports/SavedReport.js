import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSystem} from '../../catalog/systems';
import {IconButton} from '../../components/IconButton';
import {ReportCard} from '../../components/ReportCard';
import {useLayout} from '../../hooks/useLayout';

/** A report that opens when pressed, with a button for `onShare(report)` and, if given, `onDelete(report)`. */
export function SavedReport({report, onShare, onDelete}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasLargeText} = useLayout();
  const systemName = getSystem(report.systemId).name;
  return (
    <ReportCard
      report={report}
      systemName={systemName}
      onOpen={(reportId) => navigation.navigate('reportViewer', {reportId})}>
      <View style={!hasLargeText && styles.actionRow}>
        <IconButton
          icon="tray-arrow-up"
          size={22}
          color="primary"
          label={t('patients.report.share', {system: systemName})}
          onPress={() => onShare(report)}
        />
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            size={22}
            color="textSecondary"
            label={t('reports.delete.named', {system: systemName})}
            onPress={() => onDelete(report)}
          />
        )}
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({actionRow: {flexDirection: 'row'}});
