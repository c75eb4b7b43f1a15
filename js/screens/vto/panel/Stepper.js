import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';

const TEXT_PROPS = {maxFontSizeMultiplier: 1.6};

/** A value between − and + buttons, with its clinical `direction` underneath. Pressing the value calls `onType`. */
export function Stepper({name, valueText, direction, disabled, onStep, onType, testID}) {
  const {t} = useTranslation();
  const renderButton = (icon, labelKey, sign) => (
    <IconButton
      icon={icon}
      size={20}
      label={t(labelKey, {field: name})}
      disabled={disabled}
      onPress={() => onStep(sign)}
    />
  );
  return (
    <View style={styles.stepper}>
      {renderButton('minus', 'vto.stepper.decrease', -1)}
      <Touchable
        aria-label={t('vto.stepper.type', {field: name, value: [valueText, direction].filter(Boolean).join(', ')})}
        disabled={disabled}
        onPress={onType}
        style={styles.value}>
        <AppText variant="label" isTabular testID={testID} {...TEXT_PROPS}>
          {valueText}
        </AppText>
        {Boolean(direction) && (
          <AppText variant="caption" color="primary" style={styles.direction} {...TEXT_PROPS}>
            {direction}
          </AppText>
        )}
      </Touchable>
      {renderButton('plus', 'vto.stepper.increase', 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurfaceVariant,
  },
  value: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.tiny,
    borderRadius: radii.thumbnail,
  },
  direction: {fontSize: 11, lineHeight: 14},
});
