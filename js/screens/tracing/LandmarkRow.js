import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getLandmark} from '../../catalog/landmarks';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../theme/spacing';
import {usePalette} from '../../theme/ToneProvider';
import {STATUS_STYLES} from './landmarkStatuses';

export const LandmarkRow = memo(function LandmarkRow({code, status, isCurrent, height, onSelect, onLayout}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {name} = getLandmark(code);
  const {icon, color} = STATUS_STYLES[isCurrent && status === 'missing' ? 'current' : status];
  return (
    <Touchable
      aria-label={`${name}, ${t(`tracing.status.${status}`)}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(code)}
      onLayout={onLayout}
      style={[styles.row, {height}, isCurrent && {backgroundColor: palette.surfaceVariant}]}>
      <Icon name={icon} size={20} color={color} />
      <AppText
        numberOfLines={height && 2}
        weight={isCurrent ? 600 : 400}
        color={status === 'missing' && !isCurrent ? 'textSecondary' : 'textPrimary'}
        style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {code}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.medium,
    paddingVertical: 2,
    borderRadius: radii.thumbnail,
  },
  name: {flex: 1},
});
