import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import {ToneProvider} from '../theme/ToneProvider';
import {HERO_BAR_HEIGHT, HeroBar} from './HeroBar';
import {Screen} from './Screen';

const LANDSCAPE_HERO_FRACTION = {phone: 0.42, tablet: 0.54};
const PORTRAIT_HERO_FRACTION = {smallPhone: 0.3, phone: 0.345, tablet: 0.56};
const SMALL_PHONE_MAX_HEIGHT = 700;

function getHeroSize({width, height, isTablet, isLandscape, hasLargeText}, insets) {
  const deviceClass = isTablet ? 'tablet' : 'phone';
  if (isLandscape) {
    return {width: Math.round(width * LANDSCAPE_HERO_FRACTION[deviceClass]), height: height - insets.top};
  }
  const isCompact = hasLargeText || height < SMALL_PHONE_MAX_HEIGHT;
  return {width, height: Math.round(height * PORTRAIT_HERO_FRACTION[isCompact ? 'smallPhone' : deviceClass])};
}

/**
 * A screen with a radiograph above a white scrolling sheet, or beside it in landscape. `renderHero({width, height})`
 * draws the radiograph in the dark tone, and `title` replaces it once it has scrolled away. `footer` follows the sheet
 * and does not scroll.
 */
export function HeroLayout({
  title,
  renderHero,
  isModal,
  bottomPadding = spacing.large,
  contentStyle,
  footer,
  testID,
  children,
}) {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const {isLandscape, margin} = layout;
  const heroSize = getHeroSize(layout, insets);
  const [isSheetUnderBar, setIsSheetUnderBar] = useState(false);
  const sheetDistance = heroSize.height - radii.panel - HERO_BAR_HEIGHT;
  const handleScroll = ({nativeEvent}) => setIsSheetUnderBar(nativeEvent.contentOffset.y > sheetDistance);
  const hero = (
    <ToneProvider tone="dark">
      <View style={[styles.hero, heroSize]}>{renderHero(heroSize)}</View>
    </ToneProvider>
  );
  const sheetPadding = {paddingTop: margin, paddingHorizontal: margin, paddingBottom: bottomPadding};

  return (
    <Screen statusBarTone="dark" isEdgeToEdge testID={testID}>
      <HeroBar title={title} isModal={isModal} isOpaque={!isLandscape && isSheetUnderBar} />
      <View style={[styles.frame, isLandscape && styles.landscapeFrame, {paddingTop: insets.top}]}>
        {isLandscape && hero}
        <View style={[styles.page, isLandscape && [styles.landscapePage, {paddingRight: insets.right}]]}>
          <ScrollView
            bounces={false}
            onScroll={handleScroll}
            scrollEventThrottle={16}
            contentContainerStyle={styles.scrollContent}>
            {!isLandscape && hero}
            <View style={[styles.sheet, !isLandscape && styles.portraitSheet, sheetPadding, contentStyle]}>
              {children}
            </View>
          </ScrollView>
          {footer}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.darkBackground},
  landscapeFrame: {flexDirection: 'row'},
  hero: {overflow: 'hidden', backgroundColor: colors.darkBackground},
  page: {flex: 1, backgroundColor: colors.background},
  landscapePage: {marginLeft: -radii.panel, borderTopLeftRadius: radii.panel, overflow: 'hidden'},
  scrollContent: {flexGrow: 1},
  sheet: {flexGrow: 1, backgroundColor: colors.background},
  portraitSheet: {marginTop: -radii.panel, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel},
});
