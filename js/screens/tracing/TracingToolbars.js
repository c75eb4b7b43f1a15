import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppBar} from '../../components/AppBar';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {NavigationRail, RailItem} from '../../components/NavigationRail';
import {spacing} from '../../theme/spacing';

function renderHistoryControls(Control, session, t) {
  return (
    session.canTrace && (
      <>
        <Control icon="undo" label={t('tracing.actions.undo')} disabled={!session.canUndo} onPress={session.undo} />
        <Control icon="redo" label={t('tracing.actions.redo')} disabled={!session.canRedo} onPress={session.redo} />
      </>
    )
  );
}

export function TracingAppBar({session, onAdjustImage}) {
  const {t} = useTranslation();
  return (
    <AppBar title={session.patient.label} subtitle={session.system.name}>
      {renderHistoryControls(IconButton, session, t)}
      <IconButton icon="contrast-circle" label={t('tracing.viewer.adjust')} onPress={onAdjustImage} />
    </AppBar>
  );
}

/** The tablet's heading; its controls are on the rail. */
export function TracingTitle({session: {system, patient}}) {
  return (
    <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
      {system.name}
      <AppText variant="heading" weight={400} color="textSecondary" maxFontSizeMultiplier={1.4}>
        {` · ${patient.label}`}
      </AppText>
    </AppText>
  );
}

export function TracingRail({session, onAdjustImage, onFitImage}) {
  const {t} = useTranslation();
  const isAtEnd = session.code === null;
  const footer = (
    <>
      <RailItem
        icon="table-large"
        label={t(session.resultsLabelKey)}
        isSelected={isAtEnd}
        onPress={session.openResults}
      />
      <RailItem
        icon="chevron-up"
        label={t('tracing.actions.previous')}
        disabled={!session.hasPrevious}
        onPress={session.showPrevious}
      />
      <RailItem
        icon="chevron-down"
        label={t('tracing.actions.next')}
        isSelected={!isAtEnd}
        disabled={!session.hasNext}
        onPress={session.showNext}
      />
    </>
  );
  return (
    <NavigationRail footer={footer}>
      {renderHistoryControls(RailItem, session, t)}
      <RailItem
        icon="contrast-circle"
        label={t('tracing.viewer.image')}
        aria-label={t('tracing.viewer.adjust')}
        onPress={onAdjustImage}
      />
      <RailItem icon="fit-to-screen-outline" label={t('tracing.viewer.fit')} onPress={onFitImage} />
    </NavigationRail>
  );
}

const styles = StyleSheet.create({title: {paddingHorizontal: 20, paddingVertical: spacing.medium}});
