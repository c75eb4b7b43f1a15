import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {getSystem} from '../../catalog/systems';
import {AppBar} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {useServices} from '../../hooks/useServices';
import {selectCanTrace} from '../../state/patientSelectors';
import {selectReport} from '../../state/reports';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {useReportActions} from '../hooks/useReportActions';
import {DeleteReportDialog} from './DeleteReportDialog';

const MIN_WIDTH_FOR_FULL_MAIL_LABEL = 380;

/** Shows a saved PDF. The route's `isNew` marks one that was just exported, which goes to the share sheet at once. */
export function ReportViewerScreen({navigation, route}) {
  const {reportId, isNew} = route.params;
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const {width, margin, hasLargeText} = useLayout();
  const {PdfViewer} = useServices().components;
  // The last known report keeps the page on screen while it closes after a deletion.
  const [report] = useState(useSelector((state) => selectReport(state, reportId)));
  const canDelete = useSelector((state) => selectCanTrace(state, report.patientId));
  const {shareFile, mailFile, deleteFile, banner} = useReportActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasLoadError, setHasLoadError] = useState(false);

  const shareNewReport = useEffectEvent(() => isNew && shareFile(report));
  useEffect(() => {
    shareNewReport();
  }, []);

  async function confirmDeletion() {
    setIsConfirming(false);
    if (await deleteFile(report)) {
      navigation.goBack();
    }
  }

  return (
    <Screen testID="reportViewerScreen">
      <AppBar
        title={t('patients.report.title', {system: getSystem(report.systemId).name})}
        subtitle={isNew ? t('reports.saved') : formatTimestamp(report.createdAt)}>
        {canDelete && (
          <IconButton
            icon="trash-can-outline"
            label={t('reports.delete.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </AppBar>
      {banner && <Banner {...banner} style={[styles.banner, {marginHorizontal: margin}]} />}
      {hasLoadError ? (
        <ScrollContent>
          <EmptyState
            icon="file-alert-outline"
            title={t('reports.unreadable.title')}
            message={t('reports.unreadable.message')}
          />
        </ScrollContent>
      ) : (
        <PdfViewer uri={report.uri} onError={() => setHasLoadError(true)} style={styles.viewer} />
      )}
      <BottomBar>
        <PillButton
          variant="outlined"
          icon="email-outline"
          label={t(hasLargeText || width < MIN_WIDTH_FOR_FULL_MAIL_LABEL ? 'reports.mailShort' : 'reports.mail')}
          aria-label={t('reports.mail')}
          disabled={hasLoadError}
          onPress={() => mailFile(report)}
        />
        <PillButton
          icon="tray-arrow-up"
          label={t('reports.share')}
          disabled={hasLoadError}
          onPress={() => shareFile(report)}
        />
      </BottomBar>
      {isConfirming && (
        <DeleteReportDialog report={report} onConfirm={confirmDeletion} onCancel={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.small},
  viewer: {flex: 1, backgroundColor: colors.divider},
});
