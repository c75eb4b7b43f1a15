import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {PillButton} from '../../components/PillButton';
import {ProgressBar} from '../../components/ProgressBar';
import {ScrollContent} from '../../components/ScrollContent';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayout} from '../../hooks/useLayout';
import {selectScenarios} from '../../state/scenarios';
import {colors} from '../../theme/colors';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {useResults} from '../hooks/useResults';
import {CaptureStage} from './CaptureStage';
import {ReportCover} from './ReportCover';
import {SectionChoices} from './SectionChoices';
import {useExport} from './useExport';

const ALL_SECTIONS = {patient: true, image: true, table: true, diagram: true, conclusions: true, vto: true};
const TWO_COLUMN_WIDTH = 1120;
const STEP_FRACTIONS = {figures: 0.3, pdf: 0.75};

function ExportStatus({step, errorKey, hasContent}) {
  const {t} = useTranslation();
  const statusStyle = [styles.status, {paddingHorizontal: useLayout().margin}];
  const stepText = step && t(`reports.export.steps.${step}`);
  useAnnouncement(stepText);
  if (step) {
    return (
      <View role="status" aria-live="polite" style={statusStyle}>
        <AppText variant="small" color="textSecondary">
          {stepText}
        </AppText>
        <ProgressBar fraction={STEP_FRACTIONS[step]} />
      </View>
    );
  }
  const banner = hasContent
    ? errorKey && {variant: 'error', message: t(errorKey)}
    : {message: t('reports.export.noSection'), isAnnounced: true};
  return banner ? (
    <View style={statusStyle}>
      <Banner {...banner} />
    </View>
  ) : null;
}

export function ExportForm({params}) {
  const {patientId, systemId, isReference} = params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isTablet, isLandscape} = useLayout();
  const hasColumns = isTablet && isLandscape;
  const results = useResults(params);
  const scenarios = useSelector((state) => selectScenarios(state, patientId, systemId, isReference));
  const [sections, setSections] = useState(ALL_SECTIONS);
  const [scenarioId, setScenarioId] = useState(params.scenarioId);
  const {step, errorKey, captureHandlers, startExport} = useExport(results);
  const scenario = scenarios.find(({id}) => id === scenarioId) ?? scenarios[0];
  const includedScenario = sections.vto ? scenario : undefined;
  const hasContent = Boolean(
    sections.image || sections.table || sections.diagram || sections.conclusions || includedScenario,
  );

  return (
    <View style={styles.fill}>
      {captureHandlers && <CaptureStage results={results} sections={sections} {...captureHandlers} />}
      <View style={[styles.fill, styles.opaque]}>
        <ScrollContent
          maxWidth={hasColumns ? TWO_COLUMN_WIDTH : READING_WIDTH}
          contentStyle={hasColumns ? styles.columns : styles.content}>
          {(isTablet || !isLandscape) && <ReportCover results={results} />}
          <View style={hasColumns && styles.fill}>
            {results.isViewOnly ? (
              <Banner icon="lock-outline" title={t('patients.viewOnly')} message={t('reports.export.viewOnly')} />
            ) : (
              <SectionChoices
                sections={sections}
                onSectionsChange={setSections}
                scenarios={scenarios}
                scenario={scenario}
                onScenarioChange={setScenarioId}
                isDisabled={step !== null}
              />
            )}
          </View>
        </ScrollContent>
        <ExportStatus step={step} errorKey={errorKey} hasContent={hasContent} />
        <BottomBar>
          {results.isViewOnly ? (
            <PillButton
              label={t('reports.export.openSaved')}
              onPress={() => navigation.replace('reports', {patientId})}
            />
          ) : (
            <PillButton
              icon="tray-arrow-up"
              label={t('reports.export.start')}
              isBusy={step !== null}
              disabled={!hasContent}
              onPress={() => startExport(sections, includedScenario)}
            />
          )}
        </BottomBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  opaque: {backgroundColor: colors.background},
  content: {gap: spacing.medium},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.huge},
  status: {
    alignSelf: 'center',
    gap: 6,
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingVertical: spacing.small,
  },
});
