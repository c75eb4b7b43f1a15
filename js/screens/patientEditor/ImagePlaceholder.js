import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AtlasSketch} from '../../components/anatomy/AtlasSketch';
import {EmptyState} from '../../components/EmptyState';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';

const SKETCH_SIDE = 280;
// In millimetres of the atlas: the face, and the ruler in front of the forehead.
const SKETCH_CROP = {x: -37, y: -30, width: 156, height: 152};
const RULER = {x: 104, y: -26, tickCount: 9, tickSpacing: 5, shortTickLength: 3, longTickLength: 6};

function buildRulerShapes({toView}) {
  const buildSegment = (start, end) => `M${toView(start).x} ${toView(start).y}L${toView(end).x} ${toView(end).y}`;
  const ticks = Array.from({length: RULER.tickCount}, (unused, index) => {
    const y = RULER.y + index * RULER.tickSpacing;
    const length = index % 2 === 0 ? RULER.longTickLength : RULER.shortTickLength;
    return buildSegment({x: RULER.x, y}, {x: RULER.x + length, y});
  });
  const endY = RULER.y + (RULER.tickCount - 1) * RULER.tickSpacing;
  const edge = buildSegment(RULER, {x: RULER.x, y: endY});
  return [{type: 'path', d: edge + ticks.join(''), stroke: colors.primary, strokeWidth: 1.5, strokeLinecap: 'round'}];
}

/** Says what kind of image is needed. A tablet has room to show it too. */
export function ImagePlaceholder() {
  const {t} = useTranslation();
  const {isTablet} = useLayout();
  return (
    <View style={styles.placeholder}>
      {isTablet && (
        <AtlasSketch
          width={SKETCH_SIDE}
          crop={SKETCH_CROP}
          strokeWidth={1.1}
          buildShapes={buildRulerShapes}
          style={styles.sketch}
        />
      )}
      <EmptyState
        icon="image-plus-outline"
        title={t('patients.editor.noImageTitle')}
        message={t('patients.editor.noImageMessage')}
        style={styles.message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  sketch: {marginTop: spacing.large},
  message: {width: '100%', maxWidth: 340},
});
