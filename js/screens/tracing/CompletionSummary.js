import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconDisc} from '../../components/IconDisc';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme/spacing';
import {OptionalGroups} from './OptionalGroups';

const COMPLETE_ICON = {name: 'check', color: 'success', backgroundColor: 'successContainer'};
const SUSPECT_ICON = {name: 'alert-outline', color: 'flagAbove', backgroundColor: 'surfaceVariant'};

function describeNextStep({canTrace, suspectCodes}, t) {
  if (!canTrace) {
    return t('tracing.complete.viewOnlyMessage');
  }
  const count = suspectCodes.length;
  return count > 0 ? t('tracing.complete.suspectMessage', {count}) : t('tracing.complete.message');
}

/** Replaces the prompt at the end of a tracing, and offers the optional groups. */
export function CompletionSummary({session, isStacked}) {
  const {t} = useTranslation();
  useAnnouncement(t('tracing.complete.title'));
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.header}>
        <IconDisc size={44} {...(session.suspectCodes.length > 0 ? SUSPECT_ICON : COMPLETE_ICON)} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            {t('tracing.complete.title')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {describeNextStep(session, t)}
          </AppText>
        </View>
      </View>
      {session.canTrace && (
        <ScrollView
          horizontal={!isStacked}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.groups}>
          <OptionalGroups session={session} hasDescriptions={isStacked} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.medium, paddingTop: spacing.tiny},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  texts: {flex: 1},
  groups: {gap: spacing.small},
});
