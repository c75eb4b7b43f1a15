import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SystemSketch} from '../../components/SystemSketch';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {ReferenceButton} from './ReferenceButton';
import {useTileStatus} from './useTileStatus';

const SKETCH_SIZE = {phone: {width: 78, height: 72}, tablet: {width: 128, height: 124}};

export function SystemTile({onChoose, onShowReference, ...statusOptions}) {
  const {t} = useTranslation();
  const {isTablet} = useLayout();
  const {system, isTraced, pointsText, fractionText, accessibleName} = useTileStatus(statusOptions);
  const pointsDetail = fractionText
    ? {text: fractionText, color: 'primary'}
    : {text: pointsText, color: 'textSecondary'};
  const detail = system.isProvisional ? {text: t('patients.picker.provisional'), color: 'warning'} : pointsDetail;
  return (
    <View style={styles.tile}>
      <Card
        aria-label={accessibleName}
        testID={`systemTile-${system.id}`}
        onPress={() => onChoose(system.id)}
        style={[styles.card, isTablet && styles.tabletCard]}>
        <SystemSketch system={system} {...SKETCH_SIZE[isTablet ? 'tablet' : 'phone']} style={styles.sketch} />
        <AppText variant={isTablet ? 'heading' : 'small'} weight={600}>
          {system.name}
        </AppText>
        {isTablet && (
          <AppText variant="small" color="textSecondary" style={styles.tagline}>
            {system.tagline}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant={isTablet ? 'small' : 'caption'} color={detail.color}>
            {detail.text}
          </AppText>
          {isTraced && <Icon name="check-circle" size={14} color="success" />}
        </View>
      </Card>
      <ReferenceButton system={system} onShowReference={onShowReference} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  card: {flexGrow: 1, gap: 1, paddingLeft: 10, paddingRight: spacing.tiny, paddingVertical: spacing.small},
  tabletCard: {paddingLeft: spacing.medium, paddingRight: spacing.medium, paddingVertical: spacing.medium},
  sketch: {marginBottom: spacing.tiny, marginLeft: -spacing.tiny},
  tagline: {flexGrow: 1, marginBottom: spacing.tiny},
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
});
