import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Deferred} from '../../components/Deferred';
import {PracticeBanner} from '../../components/practice/PracticeBanner';
import {countOnTarget} from '../../core/practice/schedule';
import {selectPracticeSchedule} from '../../state/practice';
import {spacing} from '../../theme/spacing';

const SKETCH_CODES = ['S', 'N', 'A', 'B', 'Go'];

export function PracticeCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const schedule = useSelector(selectPracticeSchedule);
  const count = Object.keys(schedule).length;
  const onTargetCount = countOnTarget(schedule);
  const hasStarted = count > 0;
  return (
    <Deferred>
      <PracticeBanner
        title={t('practice.title')}
        message={hasStarted ? t('practice.card.onTarget', {onTargetCount, count}) : t('practice.card.invitation')}
        fraction={hasStarted ? onTargetCount / count : undefined}
        actionLabel={t(hasStarted ? 'practice.card.continue' : 'practice.card.start')}
        landmarkCodes={SKETCH_CODES}
        onPress={() => navigation.navigate('practice')}
        style={styles.card}
      />
    </Deferred>
  );
}

const styles = StyleSheet.create({card: {marginTop: spacing.small}});
