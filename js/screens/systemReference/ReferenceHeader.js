import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {PillButton} from '../../components/PillButton';
import {SectionPanel} from '../../components/SectionPanel';
import {SystemSketch} from '../../components/SystemSketch';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';

export function ReferenceHeader({system, reference}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isTablet} = useLayout();
  const origin = [reference.author, reference.year].filter(Boolean).join(', ');
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.3}>
            {reference.name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('library.reference.byline', {origin, count: reference.pointCount})}
          </AppText>
          {system.isProvisional && (
            <Badge label={t('patients.picker.provisional')} color="warning" backgroundColor="warningContainer" />
          )}
        </View>
        <View style={styles.sketch}>
          <SystemSketch system={system} width={isTablet ? 104 : 60} />
        </View>
      </View>
      <AppText style={styles.intro}>{reference.intro}</AppText>
      {system.isProvisional && (
        <PillButton
          variant="outlined"
          icon="playlist-edit"
          label={t('systems.blum.edit')}
          onPress={() => navigation.navigate('blumEditor')}
        />
      )}
      <SectionPanel title={t('library.reference.population')} style={styles.population}>
        <AppText variant="small">{reference.population}</AppText>
      </SectionPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.medium},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  titles: {flex: 1, alignItems: 'flex-start', gap: 2},
  sketch: {padding: spacing.tiny, borderRadius: radii.card, backgroundColor: colors.primaryContainer},
  intro: {lineHeight: 22},
  population: {gap: 2, paddingVertical: spacing.medium},
});
