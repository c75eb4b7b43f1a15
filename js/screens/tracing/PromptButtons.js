import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PillButton} from '../../components/PillButton';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';

export function NotVisibleButton({session, hasIcon = true, style}) {
  const {t} = useTranslation();
  const isMarked = session.statuses[session.code] === 'notVisible';
  return (
    <PillButton
      variant={isMarked ? 'tonal' : 'outlined'}
      icon={hasIcon && (isMarked ? 'eye-outline' : 'eye-off-outline')}
      label={t(isMarked ? 'tracing.actions.markVisible' : 'tracing.actions.notVisible')}
      onPress={session.toggleNotVisible}
      style={style}
    />
  );
}

export function LandmarkListButton({onPress}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="format-list-checks"
      size={22}
      label={t('tracing.list.title')}
      isFilled
      onPress={onPress}
      style={styles.round}
    />
  );
}

function ForwardButton({session, isRound}) {
  const {t} = useTranslation();
  const props =
    session.code === null
      ? {label: t('tracing.actions.results'), onPress: session.openResults}
      : {label: t('tracing.actions.next'), disabled: !session.hasNext, onPress: session.showNext};
  return isRound ? (
    <IconButton icon="chevron-right" color="onPrimary" style={[styles.round, styles.primary]} {...props} />
  ) : (
    <PillButton trailingIcon="chevron-right" style={styles.next} {...props} />
  );
}

/** The phone's bottom row: Previous, Not visible, and Next or Results. `listButton` joins it where height is short. */
export function PromptButtons({session, listButton, isNarrow}) {
  const {t} = useTranslation();
  const canMark = session.code !== null && session.canTrace;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('tracing.actions.previous')}
        isFilled
        disabled={!session.hasPrevious}
        onPress={session.showPrevious}
        style={styles.round}
      />
      {listButton}
      {canMark && <NotVisibleButton session={session} hasIcon={!isNarrow} style={styles.notVisible} />}
      <ForwardButton session={session} isRound={canMark && Boolean(listButton)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  round: {width: 48, height: 48},
  primary: {backgroundColor: colors.darkPrimary},
  notVisible: {flex: 4, paddingHorizontal: spacing.small},
  next: {flex: 3},
});
