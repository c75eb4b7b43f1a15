import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

export function PreliminaryLabel({color = 'warning', style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, style]}>
      <Icon name="information-outline" size={14} color={color} />
      <AppText variant="caption" weight={500} color={color} style={styles.label}>
        {t('common.preliminary')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5},
  label: {flexShrink: 1},
});
