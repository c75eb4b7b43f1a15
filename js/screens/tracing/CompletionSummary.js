import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconDisc} from '../../components/IconDisc';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme/spacing';
import {OptionalGroups} from './OptionalGroups';

/** Takes the place of the prompt at the end of a tracing, and offers the optional groups. */
export function CompletionSummary({session, isStacked}) {
  const {t} = useTranslation();
  useAnnouncement(t('tracing.complete.title'));
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.header}>
        <IconDisc name="check" size={44} color="success" backgroundColor="successContainer" />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            {t('tracing.complete.title')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t(session.canTrace ? 'tracing.complete.message' : 'tracing.complete.viewOnlyMessage')}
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
