import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const RISE_ANIMATION = FadeInDown.duration(240);

/**
 * A scrolling sheet in the tone of its screen. `action` stays above the scrolling children, and `scrollRef` receives
 * their ScrollView. Without `hasScrim` the screen behind it stays undimmed.
 */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  action,
  scrollRef,
  hasScrim = true,
  onClose,
  style,
  testID,
  children,
}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      <View style={[styles.frame, hasScrim && styles.scrim, {paddingTop: insets.top + spacing.huge}]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={RISE_ANIMATION}
          onAccessibilityEscape={onClose}
          testID={testID}
          style={[styles.sheet, {backgroundColor: palette.surface}, style]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="small" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" label={t('common.close')} isFilled onPress={onClose} />
          </View>
          {action && <View style={styles.action}>{action}</View>}
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.large}]}>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.large,
    paddingBottom: spacing.medium,
  },
  titles: {flex: 1},
  action: {paddingHorizontal: spacing.large, paddingBottom: spacing.small},
  content: {gap: spacing.medium, paddingHorizontal: spacing.large},
});
