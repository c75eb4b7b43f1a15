import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {PillButton} from '../../components/PillButton';
import {SectionHeading} from '../../components/SectionHeading';
import {selectPatientReports} from '../../state/reports';
import {spacing} from '../../theme/spacing';
import {useReportActions} from '../hooks/useReportActions';
import {NoReports} from '../reports/NoReports';
import {SavedReport} from '../reports/SavedReport';

const MAX_REPORT_COUNT = 3;

/** The patient's latest reports, with a link to all of them. */
export function ReportSection({patientId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reports = useSelector((state) => selectPatientReports(state, patientId));
  const {shareFile, banner} = useReportActions();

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
        {reports.slice(0, MAX_REPORT_COUNT).map((report) => (
          <SavedReport key={report.id} report={report} onShare={shareFile} />
        ))}
        {reports.length === 0 && <NoReports />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The link is 22 points taller than the title. These margins keep the title level with one that has no link.
  headingWithLink: {marginTop: spacing.large - 11, marginBottom: spacing.small - 11},
  link: {marginRight: -spacing.medium},
  cards: {gap: spacing.small},
});
