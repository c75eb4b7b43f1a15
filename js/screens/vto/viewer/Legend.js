import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {getVtoStyles} from '../../../core/vto/vtoFigure';
import {colors, darkPalette} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';

const SAMPLE_SIZE = {width: 18, height: 8};
const ENTRIES = ['before', 'after', 'profile'].map((id) => ({
  id,
  shapes: [{type: 'path', d: 'M1 4H17', ...getVtoStyles(darkPalette)[id]}],
}));

/** Names the three kinds of line. With `isFloating` it has a backdrop, to be read above the radiograph. */
export const Legend = memo(function Legend({isFloating}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.legend, isFloating && styles.floating]}>
      {ENTRIES.map(({id, shapes}) => (
        <View key={id} style={styles.entry}>
          <ShapeCanvas shapes={shapes} {...SAMPLE_SIZE} />
          <AppText variant="caption" maxFontSizeMultiplier={1}>
            {t(`vto.legend.${id}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', gap: spacing.medium, paddingVertical: spacing.tiny},
  floating: {
    paddingHorizontal: spacing.small,
    borderRadius: radii.thumbnail,
    backgroundColor: `${colors.darkBackground}e6`,
    pointerEvents: 'none',
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
