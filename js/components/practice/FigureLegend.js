import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {buildCircleData, mergePaths} from '../../core/diagram/shapes';
import {buildDiamondData} from '../../core/practice/attemptShapes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {AppText} from '../AppText';
import {ShapeCanvas} from '../ShapeCanvas';
import {FloatingPill} from '../viewer/FloatingPill';

const SIZE = 18;
const CENTER = {x: SIZE / 2, y: SIZE / 2};
const REFERENCE_STYLE = {stroke: colors.darkPrimary, strokeWidth: 1.5};
const SYMBOLS = {
  area: [{type: 'ellipse', cx: CENTER.x, cy: CENTER.y, rx: 4.5, ry: 8, strokeDasharray: '3 2', ...REFERENCE_STYLE}],
  reference: mergePaths([buildCircleData(CENTER, 5)], REFERENCE_STYLE),
  learner: mergePaths([buildDiamondData(CENTER, 13)], {stroke: colors.highlight, strokeWidth: 1.5}),
};

/** Explains the symbols `ids` on the radiograph: "area", "reference" or "learner". */
export function FigureLegend({ids}) {
  const {t} = useTranslation();
  return (
    <FloatingPill style={styles.pill}>
      {ids.flatMap((id) => [
        <ShapeCanvas key={`${id}Symbol`} shapes={SYMBOLS[id]} width={SIZE} height={SIZE} />,
        <AppText key={id} variant="caption" weight={500} maxFontSizeMultiplier={1.2} style={styles.label}>
          {t(`practice.figure.${id}`)}
        </AppText>,
      ])}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  pill: {gap: spacing.tiny, paddingLeft: 10, paddingVertical: 6, pointerEvents: 'none'},
  label: {marginRight: spacing.medium},
});
