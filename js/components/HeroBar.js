import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {MIN_TARGET_SIZE, spacing} from '../theme/spacing';
import {ToneProvider} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export const HERO_BAR_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.small;

const BACKDROP_FADE = FadeIn.duration(160);

/** The back button that floats on a HeroLayout. With `isOpaque` it is an app bar with `title`, for text to pass under. */
export function HeroBar({title, isModal, isOpaque}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ToneProvider tone="dark">
      <View style={[styles.bar, {top: insets.top, paddingLeft: insets.left + spacing.medium}]}>
        {isOpaque && <Animated.View entering={BACKDROP_FADE} style={[StyleSheet.absoluteFill, styles.backdrop]} />}
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          label={t(isModal ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
        {isOpaque && (
          <AppText aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
    </ToneProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: HERO_BAR_HEIGHT,
    pointerEvents: 'box-none',
  },
  backdrop: {backgroundColor: colors.darkBackground},
  button: {backgroundColor: colors.darkSurface},
  title: {flex: 1, marginHorizontal: spacing.medium},
});
