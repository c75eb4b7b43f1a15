import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppBar} from '../../../components/AppBar';
import {AppText} from '../../../components/AppText';
import {BottomBar} from '../../../components/BottomBar';
import {ListGroup} from '../../../components/ListGroup';
import {PillButton} from '../../../components/PillButton';
import {AttemptRow} from '../../../components/practice/AttemptRow';
import {GRADE_STYLES} from '../../../components/practice/GradeBadge';
import {GradeSummary} from '../../../components/practice/GradeSummary';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionPanel} from '../../../components/SectionPanel';
import {ProgressSegments} from '../../../components/viewer/ProgressSegments';
import {countGrades} from '../../../core/practice/summarizeAttempts';
import {spacing} from '../../../theme/spacing';
import {usePracticeLauncher} from '../usePracticeLauncher';

export function RoundSummary({attempts, poolCodes}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startGuidedRound} = usePracticeLauncher('replace');
  const onTargetCount = countGrades(attempts).onTarget;
  return (
    <Screen tone="dark" testID="practiceRoundScreen">
      <AppBar isModal title={t('practice.round.complete')} />
      <ScrollContent contentStyle={styles.content}>
        <SectionPanel style={styles.content}>
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
            {t('practice.round.result', {onTargetCount, total: attempts.length})}
          </AppText>
          <ProgressSegments colorRoles={attempts.map(({grade}) => GRADE_STYLES[grade].color)} />
          <GradeSummary attempts={attempts} />
          <AppText variant="small" color="textSecondary">
            {t(onTargetCount === attempts.length ? 'practice.round.perfectNote' : 'practice.round.reviewNote')}
          </AppText>
        </SectionPanel>
        <ListGroup>
          {attempts.map((attempt, index) => (
            <AttemptRow key={index} attempt={attempt} />
          ))}
        </ListGroup>
      </ScrollContent>
      <BottomBar>
        <PillButton variant="outlined" label={t('common.done')} onPress={() => navigation.goBack()} />
        <PillButton label={t('practice.round.another')} onPress={() => startGuidedRound(poolCodes)} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.medium}});
