import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {MIN_TARGET_SIZE, radii, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

const INSET = spacing.small;
const BUTTON_SPACING = MIN_TARGET_SIZE + INSET;
const SHOW_ALL_WIDTH = 96;
const LEGEND_SIZE = {width: 172, height: 22};

/** Returns the areas of `viewport` that the controls cover, which labels must avoid. */
export function getControlRectangles(viewport, {buttonCount, hasSelection, hasEstimateNote}) {
  return [
    {x: viewport.width - BUTTON_SPACING, y: 0, width: BUTTON_SPACING, height: buttonCount * BUTTON_SPACING},
    hasSelection && {x: 0, y: 0, width: INSET + SHOW_ALL_WIDTH, height: MIN_TARGET_SIZE},
    hasEstimateNote && {x: INSET, y: viewport.height - INSET - LEGEND_SIZE.height, ...LEGEND_SIZE},
  ].filter(Boolean);
}

/** What floats above the drawing: the layers button, the way back to all lines, and the note on the faint outline. */
export function StageControls({hasEstimateNote, extraButton, onShowAll, onOpenLayers}) {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <>
      <View style={styles.buttons}>
        <IconButton
          isFilled
          size={22}
          icon="layers-outline"
          label={t('results.diagram.layers')}
          onPress={onOpenLayers}
        />
        {extraButton}
      </View>
      {onShowAll && (
        <Touchable onPress={onShowAll} style={styles.showAll}>
          <View style={[styles.chip, {backgroundColor: palette.surfaceVariant}]}>
            <Icon name="close" size={16} />
            <AppText variant="caption" weight={600} maxFontSizeMultiplier={1}>
              {t('results.diagram.showAll')}
            </AppText>
          </View>
        </Touchable>
      )}
      {hasEstimateNote && (
        <View style={[styles.legend, {backgroundColor: palette.background}]}>
          <View style={[styles.faintLine, {backgroundColor: palette.textPrimary}]} />
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {t('results.diagram.legend.estimatedShort')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {position: 'absolute', top: INSET, right: INSET, gap: INSET},
  showAll: {position: 'absolute', top: 0, left: INSET, justifyContent: 'center', borderRadius: radii.pill},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    width: SHOW_ALL_WIDTH,
    height: 28,
    borderRadius: radii.pill,
  },
  legend: {
    position: 'absolute',
    left: INSET,
    bottom: INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: LEGEND_SIZE.height,
    paddingHorizontal: 6,
    borderRadius: radii.label,
    pointerEvents: 'none',
  },
  faintLine: {width: 14, height: 1, opacity: 0.45},
});
