import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {PillButton} from '../../components/PillButton';
import {PurchaseNotice} from '../../components/PurchaseNotice';
import {useLayout} from '../../hooks/useLayout';
import {clearPurchaseStatus, selectPrice} from '../../state/entitlementSlice';
import {buyUnlock, loadPrice} from '../../state/entitlementThunks';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {usePurchaseStatus} from '../hooks/usePurchaseStatus';

/** Buy and Restore, below the outcome of the last attempt. Without a price, a retry takes the place of Buy. */
export function PurchaseActions() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isTablet, isLandscape, margin} = useLayout();
  const {bottom} = useSafeAreaInsets();
  const price = useSelector(selectPrice);
  const {purchaseStatus, restorePurchase} = usePurchaseStatus();
  const isSingleRow = isLandscape && !isTablet;
  const padding = {paddingHorizontal: margin, paddingBottom: Math.max(bottom, spacing.small)};

  function retryPrice() {
    dispatch(clearPurchaseStatus());
    dispatch(loadPrice());
  }

  return (
    <View style={[styles.footer, padding, isTablet ? styles.tabletFooter : styles.phoneFooter]}>
      {price.status === 'failed' && purchaseStatus === 'idle' && (
        <Banner
          variant="error"
          title={t('patients.unlock.priceFailedTitle')}
          message={t('patients.unlock.priceFailedMessage')}
        />
      )}
      <PurchaseNotice status={purchaseStatus} />
      <View style={[styles.buttons, isSingleRow && styles.buttonRow]}>
        {price.status === 'failed' ? (
          <PillButton
            label={t('common.tryAgain')}
            disabled={purchaseStatus === 'restoring'}
            onPress={retryPrice}
            style={styles.mainButton}
          />
        ) : (
          <PillButton
            label={
              price.status === 'ready' ? t('patients.unlock.buyFor', {price: price.text}) : t('patients.unlock.buy')
            }
            isBusy={price.status === 'loading' || purchaseStatus === 'buying'}
            disabled={purchaseStatus === 'restoring'}
            onPress={() => dispatch(buyUnlock())}
            style={styles.mainButton}
          />
        )}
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
  phoneFooter: {paddingTop: 10, borderTopWidth: 1, borderColor: colors.divider},
  tabletFooter: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    paddingHorizontal: 2 * spacing.huge,
    marginBottom: spacing.huge,
  },
  buttons: {gap: spacing.tiny},
  buttonRow: {flexDirection: 'row-reverse'},
  mainButton: {flexGrow: 1, minHeight: 52},
});
