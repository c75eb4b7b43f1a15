import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {nudgePoint, NUDGE_STEP_MM} from '../../core/viewer/nudgePoint';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/spacing';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {FloatingPill} from './FloatingPill';

const DIRECTIONS = ['left', 'up', 'down', 'right'];

/** Arrow buttons that move `point`, called `name`, by 0.1 mm, or by one pixel without `mmPerPx`. */
export function NudgePad({label, name, point, mmPerPx, imageSize, onMove}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const step = mmPerPx ? formatQuantity(NUDGE_STEP_MM, 'mm') : t('tracing.nudge.pixel');
  return (
    <FloatingPill>
      <View aria-hidden style={styles.texts}>
        <AppText variant="small" weight={600} color="highlight" allowFontScaling={false}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
          {step}
        </AppText>
      </View>
      {DIRECTIONS.map((direction) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          size={20}
          label={t(`tracing.nudge.${direction}`, {name, step})}
          onPress={() => onMove(nudgePoint(point, direction, mmPerPx, imageSize))}
        />
      ))}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({texts: {paddingLeft: spacing.large, paddingRight: 2}});
