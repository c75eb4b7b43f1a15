import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PracticePanel} from '../../../components/practice/PracticePanel';
import {LandmarkHeading} from '../../../components/viewer/LandmarkHeading';
import {ProgressSegments} from '../../../components/viewer/ProgressSegments';
import {TestActions} from './TestActions';

/** Asks for a landmark by name alone. */
export function TestPrompt({test}) {
  const {t} = useTranslation();
  const {codes, code, index, points} = test;
  const getSegmentRole = (segmentCode) => {
    if (segmentCode === code) {
      return 'highlight';
    }
    return points[segmentCode] ? 'brand' : 'divider';
  };
  const pillProps = points[code]
    ? {label: t('practice.test.next'), trailingIcon: 'chevron-right'}
    : {label: t('practice.round.skip'), variant: 'outlined'};
  return (
    <PracticePanel
      fitsContent
      header={<ProgressSegments colorRoles={codes.map(getSegmentRole)} />}
      actions={<TestActions test={test} onPress={test.showNext} {...pillProps} />}>
      <View aria-live="polite">
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t('tracing.position', {number: index + 1, total: codes.length})}
        </AppText>
        <LandmarkHeading code={code} />
      </View>
    </PracticePanel>
  );
}
