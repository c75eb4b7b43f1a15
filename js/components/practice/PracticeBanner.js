import {StyleSheet, View} from 'react-native';
import {ATLAS} from '../../catalog/anatomy';
import {buildCircleData, mergePaths} from '../../core/diagram/shapes';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {AtlasSketch} from '../anatomy/AtlasSketch';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ProgressBar} from '../ProgressBar';
import {Touchable} from '../Touchable';

const NARROW_WIDTH = 360;
const SKETCH_SIZES = {narrow: 104, phone: 144, tablet: 176};
const OUTLINE_COLOR = `${colors.background}a6`;
const RING_STYLE = {fill: colors.primary, stroke: colors.background, strokeWidth: 1.75};

/** A teal card that is one control. It rings `landmarkCodes` on the atlas, and shows a bar for a `fraction`. */
export function PracticeBanner({title, message, fraction, actionLabel, landmarkCodes, onPress, style}) {
  const {width, isTablet, hasLargeText} = useLayout();
  const phoneClass = width < NARROW_WIDTH ? 'narrow' : 'phone';
  const buildRings = ({toView}) =>
    mergePaths(
      landmarkCodes.map((code) => buildCircleData(toView(ATLAS.points[code]), 3.25)),
      RING_STYLE,
    );
  return (
    <Touchable aria-label={`${title}, ${message}, ${actionLabel}`} onPress={onPress} style={[styles.card, style]}>
      <View style={styles.texts}>
        <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant={isTablet ? 'body' : 'small'} color="onPrimary">
          {message}
        </AppText>
        {fraction !== undefined && (
          <ProgressBar fraction={fraction} color="onPrimary" trackColor="onSelectedContainer" style={styles.bar} />
        )}
        <View style={styles.action}>
          <Icon name="play" size={20} color="primary" />
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.5}>
            {actionLabel}
          </AppText>
        </View>
      </View>
      {(isTablet || !hasLargeText) && (
        <AtlasSketch
          width={SKETCH_SIZES[isTablet ? 'tablet' : phoneClass]}
          color={OUTLINE_COLOR}
          buildShapes={buildRings}
          style={styles.sketch}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.panel, backgroundColor: colors.primary},
  texts: {flex: 1, gap: 2, paddingVertical: 14, paddingLeft: 18, paddingRight: spacing.small},
  bar: {maxWidth: 280, marginTop: 6},
  action: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: 40,
    marginTop: 10,
    paddingLeft: spacing.medium,
    paddingRight: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  sketch: {marginRight: spacing.small},
});
