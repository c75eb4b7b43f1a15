import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SystemSketch} from '../../components/SystemSketch';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {ReferenceButton} from './ReferenceButton';
import {useTileStatus} from './useTileStatus';

const MIN_PHONE_WIDTH = 360;
const SKETCH_SIZE = {
  smallPhone: {width: 84, height: 108},
  phone: {width: 112, height: 108},
  tablet: {width: 176, height: 148},
};

export function FeaturedTile({onChoose, onShowReference, ...statusOptions}) {
  const {t} = useTranslation();
  const {width, isTablet, hasLargeText} = useLayout();
  const {system, isTraced, pointsText, placedText, accessibleName} = useTileStatus(statusOptions);
  const phoneClass = width < MIN_PHONE_WIDTH ? 'smallPhone' : 'phone';
  return (
    <View>
      <Card
        borderColor="brand"
        aria-label={accessibleName}
        testID={`systemTile-${system.id}`}
        onPress={() => onChoose(system.id)}
        style={[styles.card, hasLargeText && !isTablet && styles.stackedCard]}>
        <SystemSketch system={system} {...SKETCH_SIZE[isTablet ? 'tablet' : phoneClass]} />
        <View style={styles.texts}>
          <AppText variant={isTablet ? 'title' : 'heading'} style={styles.name}>
            {system.name}
          </AppText>
          <AppText variant={isTablet ? 'body' : 'small'} color="textSecondary">
            {isTablet ? system.tagline : t('patients.picker.featured')}
          </AppText>
          <View style={styles.details}>
            <AppText variant="small" weight={500} color="primary" style={styles.detailText}>
              {[pointsText, placedText].filter(Boolean).join(' · ')}
            </AppText>
            {isTraced && <Icon name="check-circle" size={15} color="success" />}
          </View>
        </View>
      </Card>
      <ReferenceButton
        system={system}
        color="primary"
        onShowReference={onShowReference}
        style={styles.referenceButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.medium,
    paddingHorizontal: spacing.small,
    borderRadius: radii.panel,
    backgroundColor: colors.primaryContainer,
  },
  stackedCard: {flexDirection: 'column', alignItems: 'stretch', paddingHorizontal: spacing.large},
  texts: {flexGrow: 1, flexShrink: 1, gap: 3, paddingVertical: spacing.medium},
  name: {marginRight: 40},
  details: {flexDirection: 'row', alignItems: 'center', gap: 6},
  detailText: {flexShrink: 1},
  referenceButton: {top: 2, right: 2},
});
