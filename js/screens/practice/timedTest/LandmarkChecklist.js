import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLandmark} from '../../../catalog/landmarks';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {colors} from '../../../theme/colors';
import {MIN_TARGET_SIZE, radii, spacing} from '../../../theme/spacing';

/** The test's landmarks, ticked once placed. Pressing one returns to it. */
export function LandmarkChecklist({test: {codes, code: currentCode, points, showIndex}}) {
  const {t} = useTranslation();
  const renderRow = (code, index) => {
    const {name} = getLandmark(code);
    const isPlaced = Boolean(points[code]);
    return (
      <ListRow
        key={code}
        aria-label={`${name}, ${t(isPlaced ? 'tracing.status.placed' : 'tracing.status.missing')}`}
        aria-selected={code === currentCode}
        leading={
          <Icon name={isPlaced ? 'check-circle' : 'circle-outline'} size={20} color={isPlaced ? 'brand' : 'outline'} />
        }
        title={name}
        hasChevron={false}
        onPress={() => showIndex(index)}
        style={[styles.row, code === currentCode && styles.current]}
      />
    );
  };
  return <View>{codes.map(renderRow)}</View>;
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.tiny, borderRadius: radii.thumbnail},
  current: {backgroundColor: colors.darkSurfaceVariant},
});
