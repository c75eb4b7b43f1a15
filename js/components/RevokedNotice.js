import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';
import {Banner} from './Banner';
import {PurchaseNotice} from './PurchaseNotice';

/** Explains why the user's patients are read-only, offers a restore and reports its outcome. */
export function RevokedNotice({purchaseStatus, onRestore, style}) {
  const {t} = useTranslation();
  const isRestoring = purchaseStatus === 'restoring';
  return (
    <View style={[styles.notices, style]}>
      <Banner
        icon="lock-outline"
        title={t('patients.purchase.revokedTitle')}
        message={t('patients.purchase.revokedMessage')}
        actionLabel={t(isRestoring ? 'patients.purchase.restoring' : 'patients.purchase.restore')}
        onAction={isRestoring ? undefined : onRestore}
      />
      <PurchaseNotice status={purchaseStatus} />
    </View>
  );
}

const styles = StyleSheet.create({notices: {gap: spacing.small}});
