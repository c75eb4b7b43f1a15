import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {PillButton} from '../../components/PillButton';
import {PurchaseNotice} from '../../components/PurchaseNotice';
import {useLayout} from '../../hooks/useLayout';
import {selectPrice} from '../../state/entitlementSlice';
import {buyUnlock, loadPrice} from '../../state/entitlementThunks';
import {spacing} from '../../theme/spacing';
import {usePurchaseStatus} from '../hooks/usePurchaseStatus';

/** Buy and Restore, below the outcome of the last attempt. */
export function PurchaseActions() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isTablet, isLandscape, margin} = useLayout();
  const {bottom} = useSafeAreaInsets();
  const price = useSelector(selectPrice);
  const {purchaseStatus, restorePurchase} = usePurchaseStatus();
  const isSingleRow = isLandscape && !isTablet;
  const padding = {paddingHorizontal: margin, paddingBottom: Math.max(bottom, spacing.small)};

  return (
    <View style={[styles.footer, padding, isTablet && styles.tabletFooter]}>
      {price.status === 'failed' && purchaseStatus === 'idle' && (
        <Banner
          variant="error"
          title={t('patients.unlock.priceFailedTitle')}
          message={t('patients.unlock.priceFailedMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(loadPrice())}
        />
      )}
      <PurchaseNotice status={purchaseStatus} />
      <View style={[styles.buttons, isSingleRow && styles.buttonRow]}>
        <PillButton
          label={price.status === 'ready' ? t('patients.unlock.buyFor', {price: price.text}) : t('patients.unlock.buy')}
          isBusy={price.status === 'loading' || purchaseStatus === 'buying'}
          disabled={price.status === 'failed' || purchaseStatus === 'restoring'}
          onPress={() => dispatch(buyUnlock())}
          style={styles.buyButton}
        />
        <PillButton
          variant="text"
          label={t('patients.purchase.restore')}
          isBusy={purchaseStatus === 'restoring'}
          disabled={purchaseStatus === 'buying'}
          onPress={restorePurchase}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.medium, paddingTop: spacing.small},
  tabletFooter: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    paddingHorizontal: 2 * spacing.huge,
    marginBottom: spacing.huge,
  },
  buttons: {gap: spacing.tiny},
  buttonRow: {flexDirection: 'row-reverse'},
  buyButton: {flexGrow: 1, minHeight: 52},
});
