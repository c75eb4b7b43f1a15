import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PillButton} from '../../components/PillButton';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';

export function NotVisibleButton({session, hasIcon = true, style}) {
  const {t} = useTranslation();
  const isMarked = session.statuses[session.code] === 'notVisible';
  return (
    <PillButton
      variant={isMarked ? 'tonal' : 'outlined'}
      icon={hasIcon ? 'eye-off-outline' : undefined}
      label={t(isMarked ? 'tracing.actions.markVisible' : 'tracing.actions.notVisible')}
      onPress={session.toggleNotVisible}
      style={style}
    />
  );
}

/** The phone's bottom row: Previous, Not visible and Next, or Results at the end of the tracing. */
export function PromptButtons({session, isNarrow}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const {code, canTrace} = session;
  const nextProps = {label: t('tracing.actions.next'), disabled: !session.hasNext, onPress: session.showNext};
  const nextButton =
    hasLargeText && canTrace ? (
      <IconButton icon="chevron-right" isFilled style={styles.round} {...nextProps} />
    ) : (
      <PillButton trailingIcon="chevron-right" style={styles.next} {...nextProps} />
    );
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
      {code !== null && canTrace && (
        <NotVisibleButton session={session} hasIcon={!isNarrow} style={styles.notVisible} />
      )}
      {code === null ? (
        <PillButton
          label={t('tracing.actions.results')}
          trailingIcon="chevron-right"
          onPress={session.openResults}
          style={styles.next}
        />
      ) : (
        nextButton
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  round: {width: 48, height: 48},
  notVisible: {flex: 4},
  next: {flex: 3},
});
