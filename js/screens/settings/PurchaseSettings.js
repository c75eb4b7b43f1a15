import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {PurchaseNotice} from '../../components/PurchaseNotice';
import {RowIcon} from '../../components/RowIcon';
import {SectionHeading} from '../../components/SectionHeading';
import {selectIsUnlocked} from '../../state/entitlementSlice';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {usePurchaseStatus} from '../hooks/usePurchaseStatus';

export function PurchaseSettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isUnlocked = useSelector(selectIsUnlocked);
  const {purchaseStatus, restorePurchase} = usePurchaseStatus();
  const isRestoring = purchaseStatus === 'restoring';
  return (
    <>
      <SectionHeading title={t('settings.purchase')} />
      <PurchaseNotice status={purchaseStatus} style={styles.notice} />
      <ListGroup>
        {isUnlocked ? (
          <ListRow
            leading={<RowIcon name="lock-open-variant-outline" color="success" backgroundColor="successContainer" />}
            title={t('settings.unlocked')}
            subtitle={t('settings.unlockedHint')}
          />
        ) : (
          <ListRow
            leading={<RowIcon name="lock-outline" />}
            title={t('settings.locked')}
            subtitle={t('settings.lockedHint')}
            onPress={() => navigation.navigate('unlock')}
          />
        )}
        <ListRow
          leading={<RowIcon name="restore" />}
          title={t('patients.purchase.restore')}
          subtitle={t(isRestoring ? 'patients.purchase.restoring' : 'settings.restoreHint')}
          trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
          hasChevron={false}
          aria-label={t('patients.purchase.restore')}
          aria-busy={isRestoring}
          onPress={restorePurchase}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({notice: {marginBottom: spacing.small}});
