import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing} from '../../theme/spacing';
import {usePalette} from '../../theme/ToneProvider';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';
import {FloatingPill} from './FloatingPill';

// Larger text would hide the radiograph.
const TEXT_PROPS = {maxFontSizeMultiplier: 1.2};

/** A non-blocking message above the radiograph. With `onPress` the message is a button; `actionLabel` adds a pill. */
export function ViewerNotice({icon, color = 'primary', title, message, onPress, actionLabel, onAction, onDismiss}) {
  const {t} = useTranslation();
  const palette = usePalette();
  useAnnouncement([title, message].filter(Boolean).join('. '));
  const Content = onPress ? Touchable : View;
  return (
    <FloatingPill role="status" aria-live="polite" style={styles.notice}>
      <Content style={[styles.content, !actionLabel && !onDismiss && styles.lastContent]} {...(onPress && {onPress})}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="small" weight={600} style={styles.texts} {...TEXT_PROPS}>
              {title}
            </AppText>
            {onPress && <Icon name="chevron-right" size={18} color={color} />}
          </View>
          {Boolean(message) && (
            <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
              {message}
            </AppText>
          )}
        </View>
      </Content>
      {Boolean(actionLabel) && (
        <Touchable onPress={onAction} style={[styles.action, {backgroundColor: palette.surfaceVariant}]}>
          <AppText variant="small" weight={600} {...TEXT_PROPS}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="close" size={18} color="textSecondary" label={t('tracing.dismiss')} onPress={onDismiss} />
      )}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  notice: {maxWidth: '100%', padding: 2},
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
    maxWidth: 380,
    paddingLeft: spacing.medium,
    paddingVertical: 6,
    borderRadius: radii.panel,
  },
  lastContent: {paddingRight: spacing.large},
  texts: {flexShrink: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  action: {justifyContent: 'center', margin: 2, marginLeft: 10, paddingHorizontal: 14, borderRadius: radii.pill},
});
