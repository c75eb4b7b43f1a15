import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {colors} from '../theme/colors';
import {spacing} from '../theme/spacing';
import {AppText} from './AppText';
import {IconDisc} from './IconDisc';
import {PillButton} from './PillButton';
import {SectionPanel} from './SectionPanel';

/** A full page that explains a failure and offers a retry, and a way back when `onBack` is given. */
export function RecoveryCard({title, message, onRetry, onBack}) {
  const {t} = useTranslation();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <SectionPanel role="alert" style={styles.panel}>
        <IconDisc name="alert-circle-outline" size={52} color="error" backgroundColor="errorContainer" />
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <PillButton label={t('common.tryAgain')} onPress={onRetry} />
        {onBack && <PillButton variant="text" label={t('common.back')} onPress={onBack} />}
      </SectionPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: colors.background},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.huge},
  panel: {gap: spacing.medium, width: '100%', maxWidth: 420, padding: spacing.huge},
});
