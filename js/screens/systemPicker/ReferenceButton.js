import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';

/** The info button in a tile's corner. */
export function ReferenceButton({system, color = 'textSecondary', onShowReference, style}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="information-outline"
      size={19}
      color={color}
      label={t('patients.picker.about', {system: system.name})}
      onPress={() => onShowReference(system.id)}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({button: {position: 'absolute', top: -2, right: -2}});
