import {memo, useDeferredValue, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ATLAS} from '../../../catalog/anatomy';
import {CURRICULUM_CODES} from '../../../catalog/practice';
import {AppBar} from '../../../components/AppBar';
import {AppText} from '../../../components/AppText';
import {PracticeBanner} from '../../../components/practice/PracticeBanner';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionHeading} from '../../../components/SectionHeading';
import {ATLAS_CROPS} from '../../../core/anatomy/sketchView';
import {chooseRoundCodes} from '../../../core/practice/planRound';
import {useLayout} from '../../../hooks/useLayout';
import {openPractice, selectPracticeSchedule} from '../../../state/practice';
import {spacing} from '../../../theme/spacing';
import {usePracticeLauncher} from '../usePracticeLauncher';
import {ModeList} from './ModeList';
import {RegionGrid} from './RegionGrid';
import {SystemSheet} from './SystemSheet';

const MAX_WIDTH = 1080;

const isOnFaceSketch = (code) => ATLAS.points[code].x > ATLAS_CROPS.face.x;

const PracticeHub = memo(function PracticeHub({schedule}) {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const launcher = usePracticeLauncher();
  const [isChoosingSystem, setIsChoosingSystem] = useState(false);
  const nextCodes = chooseRoundCodes(CURRICULUM_CODES, schedule);
  const startTest = (system) => {
    setIsChoosingSystem(false);
    launcher.startTest(system);
  };
  const columnStyle = isLandscape && styles.column;
  return (
    <Screen testID="practiceScreen">
      <AppBar title={t('practice.title')} subtitle={t('practice.hub.subtitle')} />
      <ScrollContent maxWidth={MAX_WIDTH}>
        <View style={[styles.modes, isLandscape && styles.row]}>
          <PracticeBanner
            title={t('practice.hub.guidedTitle')}
            message={t('practice.hub.guidedMessage', {total: nextCodes.length})}
            actionLabel={t('practice.hub.start')}
            landmarkCodes={nextCodes.filter(isOnFaceSketch)}
            onPress={() => launcher.startGuidedRound()}
            style={columnStyle}
          />
          <ModeList
            schedule={schedule}
            onReview={launcher.startReview}
            onTest={() => setIsChoosingSystem(true)}
            style={columnStyle}
          />
        </View>
        <SectionHeading title={t('practice.hub.regions')} />
        <RegionGrid schedule={schedule} onStart={launcher.startGuidedRound} />
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('practice.hub.note')}
        </AppText>
      </ScrollContent>
      {isChoosingSystem && <SystemSheet onSelect={startTest} onClose={() => setIsChoosingSystem(false)} />}
    </Screen>
  );
});

export function PracticeScreen() {
  const dispatch = useDispatch();
  // Each attempt changes the schedule while a round covers this screen, and the round's feedback comes first.
  const schedule = useDeferredValue(useSelector(selectPracticeSchedule));
  // Every screen that the hub leads to needs the history.
  useEffect(() => {
    dispatch(openPractice());
  }, [dispatch]);
  return <PracticeHub schedule={schedule} />;
}

const styles = StyleSheet.create({
  modes: {gap: spacing.medium},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  note: {marginTop: spacing.large},
});
