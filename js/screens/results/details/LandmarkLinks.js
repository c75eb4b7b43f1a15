import {StyleSheet, View} from 'react-native';
import {getLandmark, sortLandmarkCodes} from '../../../catalog/landmarks';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {radii, spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';

/** A chip for each landmark code, with its full name. `onOpen` receives the code. */
export function LandmarkLinks({codes, onOpen}) {
  const borderColor = usePalette().divider;
  const renderChip = (code) => (
    <Touchable key={code} role="link" onPress={() => onOpen(code)} style={[styles.chip, {borderColor}]}>
      <AppText variant="small" weight={700} color="primary">
        {code}
      </AppText>
      <AppText variant="small" style={styles.name}>
        {getLandmark(code).name}
      </AppText>
    </Touchable>
  );
  return <View style={styles.chips}>{sortLandmarkCodes(codes).map(renderChip)}</View>;
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: 2},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  name: {flexShrink: 1},
});
