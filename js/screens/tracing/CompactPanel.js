import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AfterFirstFrame} from '../../components/AfterFirstFrame';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../hooks/useLayout';
import {radii, spacing} from '../../theme/spacing';
import {LARGE_VALUES_HEIGHT, LiveValues} from './LiveValues';
import {TracingProgress} from './TracingProgress';
import {LandmarkListButton, NotVisibleButton, PromptButtons} from './PromptButtons';
import {PromptCard} from './PromptCard';

const MIN_HEIGHT_FOR_VALUES = 720;
const MIN_WIDTH_FOR_SKETCH_COLUMN = 380;
// `cardHeight` holds the longest prompt at the normal text size. In landscape the card fills the panel.
const SIZES = {
  short: {sketchSize: 60, cardHeight: 120, valueCount: 0, maxLargeTitleLength: 12, isStacked: true},
  largeText: {sketchSize: 84, cardHeight: 232, valueCount: 0, maxLargeTitleLength: 0, isStacked: true},
  narrow: {sketchSize: 72, cardHeight: 132, valueCount: 1, maxLargeTitleLength: 12, isStacked: true},
  landscape: {sketchSize: 72, valueCount: 1, maxLargeTitleLength: 12, isStacked: true, isLarge: true},
  phone: {sketchSize: 116, cardHeight: 138, valueCount: 2, maxLargeTitleLength: 14},
  tablet: {sketchSize: 148, cardHeight: 148, valueCount: 4, maxLargeTitleLength: Infinity, isLarge: true},
};

function chooseSize({width, height, isTablet, isLandscape, hasLargeText}) {
  if (isTablet) {
    return SIZES.tablet;
  }
  if (!isLandscape && height < MIN_HEIGHT_FOR_VALUES) {
    return SIZES.short;
  }
  if (hasLargeText) {
    return SIZES.largeText;
  }
  if (isLandscape) {
    return SIZES.landscape;
  }
  return width < MIN_WIDTH_FOR_SKETCH_COLUMN ? SIZES.narrow : SIZES.phone;
}

function ResultsLink({session}) {
  const {t} = useTranslation();
  return (
    <Touchable onPress={session.openResults} pressedColor="primary" style={styles.link}>
      <AppText variant="small" weight={600} color="primary">
        {t(session.resultsLabelKey)}
      </AppText>
    </Touchable>
  );
}

/** The prompt panel of phones and upright tablets. Its height is the same for every prompt, so the image stays still. */
export function CompactPanel({session, onOpenList}) {
  const layout = useLayout();
  const {isTablet, isLandscape, margin} = layout;
  const size = chooseSize(layout);
  const {code, canTrace} = session;
  const listButton = <LandmarkListButton onPress={onOpenList} />;
  const hasValues = size.valueCount > 0;
  return (
    <View style={[styles.panel, isLandscape && styles.fill, {paddingHorizontal: margin}]}>
      <TracingProgress session={session} />
      <PromptCard
        session={session}
        size={size}
        style={[styles.card, isLandscape ? styles.fill : {height: size.cardHeight}]}
      />
      {hasValues && (
        <View style={[styles.valueRow, isTablet && styles.tabletValueRow]}>
          {listButton}
          <View style={styles.fill}>
            <AfterFirstFrame>
              <LiveValues session={session} count={size.valueCount + (code === null ? 1 : 0)} isLarge={isTablet} />
            </AfterFirstFrame>
          </View>
          {isTablet && code !== null && canTrace && <NotVisibleButton session={session} />}
          {!isTablet && code !== null && <ResultsLink session={session} />}
        </View>
      )}
      {!isTablet && <PromptButtons session={session} listButton={!hasValues && listButton} isNarrow={size.isStacked} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, gap: spacing.small, paddingTop: spacing.tiny},
  fill: {flex: 1},
  card: {marginTop: spacing.tiny},
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  tabletValueRow: {minHeight: LARGE_VALUES_HEIGHT, marginTop: spacing.small},
  link: {
    justifyContent: 'center',
    marginHorizontal: -spacing.small,
    paddingHorizontal: spacing.small,
    borderRadius: radii.pill,
  },
});
