import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppBar} from '../../../components/AppBar';
import {Banner} from '../../../components/Banner';
import {BottomBar} from '../../../components/BottomBar';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Deferred} from '../../../components/Deferred';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {LoadingState} from '../../../components/LoadingState';
import {PillButton} from '../../../components/PillButton';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {UnreadableState} from '../../../components/UnreadableState';
import {useLayout} from '../../../hooks/useLayout';
import {openPractice, resetPractice, selectPracticeProgress, selectPracticeStatus} from '../../../state/practice';
import {spacing} from '../../../theme/spacing';
import {usePracticeLauncher} from '../usePracticeLauncher';
import {AccuracyMap} from './AccuracyMap';
import {ProgressLists} from './ProgressLists';
import {TrendCard} from './TrendCard';

const LANDSCAPE_WIDTH = 1080;
const LOADING_BLOCK_HEIGHTS = [252, 150, 170];

function ProgressContent({progress, onPractice}) {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  return (
    <View style={isLandscape && styles.columns}>
      <View style={isLandscape && styles.column}>
        <AccuracyMap progress={progress} />
        {progress.trendMm.length > 0 && <TrendCard errorsMm={progress.trendMm} />}
      </View>
      <View style={isLandscape && [styles.column, styles.listColumn]}>
        {progress.landmarks.length > 0 ? (
          <ProgressLists progress={progress} onPractice={onPractice} />
        ) : (
          <EmptyState
            icon="target"
            title={t('practice.progress.emptyTitle')}
            message={t('practice.progress.emptyMessage')}
            style={styles.empty}
          />
        )}
      </View>
    </View>
  );
}

export function PracticeProgressScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isLandscape} = useLayout();
  const status = useSelector(selectPracticeStatus);
  const progress = useSelector(selectPracticeProgress);
  const {startDrill, startGuidedRound} = usePracticeLauncher();
  const [isConfirming, setIsConfirming] = useState(false);
  const [resetError, setResetError] = useState(null);
  useEffect(() => {
    dispatch(openPractice());
  }, [dispatch]);

  const resetProgress = async () => {
    setIsConfirming(false);
    setResetError((await dispatch(resetPractice())).error);
  };
  const count = progress.landmarks.length;
  const nextCodes = progress.nextLandmarks.map(({code}) => code);
  const actionProps =
    nextCodes.length > 0
      ? {label: t('practice.progress.practise', {count: nextCodes.length}), onPress: () => startDrill(nextCodes)}
      : {label: t('practice.hub.start'), onPress: () => startGuidedRound()};
  return (
    <Screen testID="practiceProgressScreen">
      <AppBar title={t('practice.progress.title')} subtitle={count > 0 && t('practice.progress.practised', {count})}>
        {(count > 0 || status === 'unreadable') && (
          <IconButton
            icon="delete-outline"
            label={t('practice.progress.reset')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </AppBar>
      <ScrollContent
        maxWidth={isLandscape && status !== 'unreadable' ? LANDSCAPE_WIDTH : undefined}
        contentStyle={styles.content}>
        {resetError && <Banner variant="error" message={t(`errors.${resetError.code}`)} />}
        {status === 'loading' && <LoadingState blockHeights={LOADING_BLOCK_HEIGHTS} style={styles.loading} />}
        {status === 'unreadable' && (
          <UnreadableState
            title={t('practice.progress.unreadableTitle')}
            message={t('practice.progress.unreadableMessage')}
            onRetry={() => dispatch(openPractice())}
          />
        )}
        {/* Each attempt of a drill changes the progress, and the drill's feedback comes first. */}
        <Deferred>{status === 'ready' && <ProgressContent progress={progress} onPractice={startDrill} />}</Deferred>
      </ScrollContent>
      {status === 'ready' && (
        <BottomBar>
          <PillButton icon="play" {...actionProps} />
        </BottomBar>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('practice.progress.resetTitle')}
        message={t('practice.progress.resetMessage')}
        confirmLabel={t('common.reset')}
        onConfirm={resetProgress}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.medium},
  columns: {flexDirection: 'row', gap: spacing.huge},
  column: {flex: 1},
  listColumn: {marginTop: -spacing.large},
  loading: {padding: 0},
  empty: {marginTop: spacing.large},
});
