import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DEFAULT_ADJUSTMENTS, hasAdjustments, MAX_LEVEL} from '../../core/viewer/imageAdjustments';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../theme/colors';
import {MIN_TARGET_SIZE, spacing} from '../../theme/spacing';
import {usePalette} from '../../theme/ToneProvider';
import {AppText} from '../AppText';
import {BottomSheet} from '../BottomSheet';
import {Icon} from '../Icon';
import {PillButton} from '../PillButton';
import {usePanelExtent} from './ViewerLayout';

const LEVELS = [
  {name: 'brightness', icon: 'brightness-6'},
  {name: 'contrast', icon: 'contrast-circle'},
];

// The slider treats a value of 0 as absent, so its range starts at 0 instead of being centred there.
function LevelSlider({label, icon, value, onChange}) {
  const palette = usePalette();
  const {formatNumber} = useFormat();
  return (
    <View>
      <View style={styles.row}>
        <Icon name={icon} size={20} color="textSecondary" />
        <AppText variant="label" style={styles.fill}>
          {label}
        </AppText>
        <AppText color="textSecondary" isTabular>
          {formatNumber(value, {fractionDigits: 0, hasPlusSign: true})}
        </AppText>
      </View>
      <Slider
        aria-label={label}
        minimumValue={0}
        maximumValue={2 * MAX_LEVEL}
        step={10}
        tapToSeek
        value={value + MAX_LEVEL}
        onValueChange={(position) => onChange(position - MAX_LEVEL)}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.primary}
        style={styles.slider}
      />
    </View>
  );
}

/** The controls for brightness, contrast and invert. They cover the panel of a ViewerLayout, and not the image. */
export function ImageAdjustmentSheet({isVisible, adjustments, hasRail = false, onChange, onClose}) {
  const {t} = useTranslation();
  const panelExtent = usePanelExtent(hasRail);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('tracing.viewer.image')}
      hasScrim={false}
      onClose={onClose}
      style={[styles.sheet, panelExtent]}>
      {LEVELS.map(({name, icon}) => (
        <LevelSlider
          key={name}
          label={t(`tracing.viewer.${name}`)}
          icon={icon}
          value={adjustments[name]}
          onChange={(level) => onChange({...adjustments, [name]: level})}
        />
      ))}
      <View style={styles.row}>
        <PillButton
          role="switch"
          aria-checked={adjustments.isInverted}
          variant={adjustments.isInverted ? 'filled' : 'outlined'}
          icon="invert-colors"
          label={t('tracing.viewer.invert')}
          onPress={() => onChange({...adjustments, isInverted: !adjustments.isInverted})}
          style={styles.fill}
        />
        <PillButton
          variant="tonal"
          icon="restore"
          label={t('common.reset')}
          disabled={!hasAdjustments(adjustments)}
          onPress={() => onChange(DEFAULT_ADJUSTMENTS)}
          style={styles.fill}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {alignSelf: 'flex-start', maxWidth: '100%', boxShadow: `0 -1px 0 ${colors.darkDivider}`},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  fill: {flex: 1},
  slider: {height: MIN_TARGET_SIZE},
});
