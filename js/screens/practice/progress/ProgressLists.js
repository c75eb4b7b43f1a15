import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLandmark} from '../../../catalog/landmarks';
import {getSystem} from '../../../catalog/systems';
import {EmptyState} from '../../../components/EmptyState';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {describeDuration} from '../../../components/practice/attemptTexts';
import {FigureRow} from '../../../components/practice/FigureRow';
import {SectionHeading} from '../../../components/SectionHeading';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../theme/spacing';
import {StatusMark} from './StatusMark';

const COLLAPSED_ROW_COUNT = 4;

function LandmarkRow({landmark, onPractice}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const {code, isOnTarget, biasDirections, onTargetCount, recentCount, meanErrorMm} = landmark;
  const [first, second] = biasDirections.map((direction) => t(`practice.directions.${direction}`));
  return (
    <FigureRow
      testID={`progress-${code}`}
      accessibilityHint={t('practice.progress.practiseHint')}
      leading={<StatusMark isOnTarget={isOnTarget} />}
      title={getLandmark(code).name}
      subtitle={
        first
          ? t(second ? 'practice.progress.doubleBias' : 'practice.progress.bias', {first, second})
          : t('practice.progress.recent', {onTargetCount, total: recentCount})
      }
      figure={meanErrorMm === null ? '' : formatQuantity(meanErrorMm, 'mm')}
      hasChevron
      onPress={() => onPractice([code])}
      style={styles.row}
    />
  );
}

/** What to practise next, the recent tests, and the other landmarks from the weakest on. */
export function ProgressLists({progress: {landmarks, nextLandmarks, tests}, onPractice}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  // The lower sections start below the fold on a phone, so they follow the first frame.
  const hasLowerSections = useDeferredValue(true, false);
  const otherLandmarks = landmarks.slice(nextLandmarks.length);
  const shownLandmarks = isExpanded ? otherLandmarks : otherLandmarks.slice(0, COLLAPSED_ROW_COUNT);
  const renderLandmark = (landmark) => <LandmarkRow key={landmark.code} landmark={landmark} onPractice={onPractice} />;
  const renderTest = ({systemId, score, durationSeconds, takenOn}, index) => (
    <FigureRow
      key={index}
      title={getSystem(systemId).name}
      subtitle={`${formatDate(takenOn)} · ${describeDuration(durationSeconds, t)}`}
      figure={t('practice.test.score', {score})}
      style={styles.row}
    />
  );
  return (
    <View>
      <SectionHeading title={t('practice.progress.next')} />
      {nextLandmarks.length > 0 ? (
        <ListGroup>{nextLandmarks.map(renderLandmark)}</ListGroup>
      ) : (
        <EmptyState
          icon="check"
          title={t('practice.progress.nothingWeakTitle')}
          message={t('practice.progress.nothingWeakMessage')}
        />
      )}
      {hasLowerSections && tests.length > 0 && (
        <>
          <SectionHeading title={t('practice.progress.tests')} />
          <ListGroup>{tests.map(renderTest)}</ListGroup>
        </>
      )}
      {hasLowerSections && otherLandmarks.length > 0 && (
        <>
          <SectionHeading title={t('practice.progress.others')} />
          <ListGroup>
            {shownLandmarks.map(renderLandmark)}
            {shownLandmarks.length < otherLandmarks.length && (
              <ListRow
                title={t('practice.progress.showAll', {total: otherLandmarks.length})}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ListGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.small}});
