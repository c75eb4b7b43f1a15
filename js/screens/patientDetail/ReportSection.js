import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {PillButton} from '../../components/PillButton';
import {ReportCard} from '../../components/ReportCard';
import {SectionHeading} from '../../components/SectionHeading';
import {getSystem} from '../../catalog/systems';
import {selectPatientReports} from '../../state/reports';
import {spacing} from '../../theme/spacing';
import {useReportActions} from '../hooks/useReportActions';

const MAX_REPORT_COUNT = 3;

/** The patient's latest reports, with a link to all of them. */
export function ReportSection({patientId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reports = useSelector((state) => selectPatientReports(state, patientId));
  const {shareFile, banner} = useReportActions();

  const renderReport = (report) => {
    const systemName = getSystem(report.systemId).name;
    return (
      <ReportCard
        key={report.id}
        report={report}
        systemName={systemName}
        onOpen={(reportId) => navigation.navigate('reportViewer', {reportId})}>
        <IconButton
          icon="tray-arrow-up"
          size={22}
          color="primary"
          label={t('patients.report.share', {system: systemName})}
          onPress={() => shareFile(report)}
        />
      </ReportCard>
    );
  };

  return (
    <>
      <SectionHeading title={t('patients.detail.reports')} style={reports.length > 0 && styles.headingWithLink}>
        {reports.length > 0 && (
          <PillButton
            variant="text"
            isCompact
            label={t('patients.detail.seeAllReports')}
            onPress={() => navigation.navigate('reports', {patientId})}
            style={styles.link}
          />
        )}
      </SectionHeading>
      <View style={styles.cards}>
        {banner && <Banner {...banner} />}
        {reports.slice(0, MAX_REPORT_COUNT).map(renderReport)}
        {reports.length === 0 && (
          <EmptyState
            icon="file-document-outline"
            title={t('patients.detail.noReportsTitle')}
            message={t('patients.detail.noReportsMessage')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headingWithLink: {marginTop: spacing.tiny, marginBottom: 0},
  link: {marginRight: -spacing.medium},
  cards: {gap: spacing.small},
});
