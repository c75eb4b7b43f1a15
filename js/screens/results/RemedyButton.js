import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../theme/spacing';

/** The link that leads to whatever an n/a value lacks. `subject` names that value for screen readers. */
export function RemedyButton({remedy, subject, style}) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('results.remedies.forSubject', {action: remedy.label, subject})}
      pressedColor="primary"
      onPress={remedy.onPress}
      style={[styles.button, style]}>
      <Icon name={remedy.icon} size={16} color="primary" />
      <AppText variant="caption" weight={600} color="primary" style={styles.label}>
        {remedy.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, borderRadius: radii.label},
  label: {flexShrink: 1},
});
