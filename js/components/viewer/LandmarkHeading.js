import {StyleSheet, View} from 'react-native';
import {getLandmark} from '../../catalog/landmarks';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {AppText} from '../AppText';

/** The name and code of the landmark that a prompt asks for. Longer names use a smaller type. */
export function LandmarkHeading({code, maxLargeTitleLength = 22}) {
  const {name} = getLandmark(code);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant={name.length <= maxLargeTitleLength ? 'title' : 'heading'}
        maxFontSizeMultiplier={1.4}
        style={styles.name}>
        {name}
      </AppText>
      <View style={styles.codeBadge}>
        <AppText testID="promptCode" variant="caption" weight={700} allowFontScaling={false} style={styles.code}>
          {code}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  name: {flexShrink: 1},
  codeBadge: {paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill, backgroundColor: colors.highlight},
  code: {color: colors.textPrimary},
});
