import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {HeroLayout} from '../../components/HeroLayout';
import {ListRow} from '../../components/ListRow';
import {RowIcon} from '../../components/RowIcon';
import {TileGrid} from '../../components/TileGrid';
import {useLayout} from '../../hooks/useLayout';
import {selectIsUnlocked} from '../../state/entitlementSlice';
import {loadPrice} from '../../state/entitlementThunks';
import {radii, spacing} from '../../theme/spacing';
import {PurchaseActions} from './PurchaseActions';
import {UnlockHero} from './UnlockHero';

const BENEFIT_ICONS = {
  import: 'image-plus-outline',
  analyze: 'angle-acute',
  report: 'file-document-outline',
  privacy: 'shield-check-outline',
};

export function UnlockScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const isUnlocked = useSelector(selectIsUnlocked);
  useEffect(() => {
    dispatch(loadPrice());
  }, [dispatch]);
  useEffect(() => {
    if (isUnlocked) {
      navigation.replace('patientEditor');
    }
  }, [isUnlocked, navigation]);

  const hasTwoColumns = isTablet && !isLandscape && !hasLargeText;
  const benefits = Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
    <ListRow
      key={benefit}
      leading={<RowIcon name={icon} size={isTablet ? 52 : 40} />}
      title={t(`patients.unlock.${benefit}.title`)}
      subtitle={t(`patients.unlock.${benefit}.message`)}
      style={styles.benefit}
    />
  ));
  return (
    <HeroLayout
      isModal
      testID="unlockScreen"
      title={t('patients.unlock.title')}
      renderHero={({width, height}) => (
        <UnlockHero
          width={isLandscape ? width - radii.panel : width}
          height={isLandscape ? height : height - radii.panel}
        />
      )}
      bottomPadding={isTablet ? 0 : spacing.small}
      contentStyle={isTablet && styles.tabletContent}
      footer={<PurchaseActions />}>
      <View style={styles.titles}>
        <AppText variant={isTablet ? 'display' : 'title'} weight={700} role="heading" maxFontSizeMultiplier={1.5}>
          {t('patients.unlock.title')}
        </AppText>
        <AppText color="textSecondary">{t('patients.unlock.subtitle')}</AppText>
      </View>
      {isTablet ? (
        <TileGrid columnCount={hasTwoColumns ? 2 : 1} gap={spacing.huge}>
          {benefits}
        </TileGrid>
      ) : (
        <View style={styles.phoneBenefits}>{benefits}</View>
      )}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  tabletContent: {justifyContent: 'center', gap: spacing.large, paddingHorizontal: 2 * spacing.huge},
  titles: {gap: spacing.tiny, marginTop: spacing.tiny, marginBottom: spacing.small},
  phoneBenefits: {flexGrow: 1, justifyContent: 'space-evenly'},
  benefit: {paddingHorizontal: 0, paddingVertical: spacing.tiny},
});
