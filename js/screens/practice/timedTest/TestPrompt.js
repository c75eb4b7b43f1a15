import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLandmark} from '../../../catalog/landmarks';
import {AppText} from '../../../components/AppText';
import {PracticePanel} from '../../../components/practice/PracticePanel';
import {LandmarkHeading} from '../../../components/viewer/LandmarkHeading';
import {ProgressSegments} from '../../../components/viewer/ProgressSegments';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useLayout} from '../../../hooks/useLayout';
import {LandmarkChecklist} from './LandmarkChecklist';
import {TestActions} from './TestActions';

/** Asks for a landmark by name alone. */
export function TestPrompt({test}) {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const {codes, code, index, points} = test;
  useAnnouncement(getLandmark(code).name);
  const getSegmentRole = (segmentCode) => {
    if (segmentCode === code) {
      return 'highlight';
    }
    return points[segmentCode] ? 'brand' : 'divider';
  };
  const pillProps = points[code]
    ? {label: t('practice.test.next'), trailingIcon: 'chevron-right'}
    : {label: t('practice.round.skip'), variant: 'outlined'};
  const header = (
    <>
      <ProgressSegments colorRoles={codes.map(getSegmentRole)} />
      <View aria-live="polite" style={styles.prompt}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('tracing.position', {number: index + 1, total: codes.length})}
        </AppText>
        <LandmarkHeading code={code} />
      </View>
    </>
  );
  return (
    <PracticePanel
      fitsContent
      header={header}
      actions={<TestActions test={test} onPress={test.showNext} {...pillProps} />}>
      {isLandscape && <LandmarkChecklist test={test} />}
    </PracticePanel>
  );
}

const styles = StyleSheet.create({prompt: {minHeight: 44, marginTop: 10}});
