import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {RevokedNotice} from '../../components/RevokedNotice';
import {selectUnreadableRecords} from '../../state/appSlice';
import {selectIsRevoked} from '../../state/entitlementSlice';
import {spacing} from '../../theme/spacing';
import {usePurchaseStatus} from '../hooks/usePurchaseStatus';

export function HomeNotices() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadableRecords = useSelector(selectUnreadableRecords);
  const isRevoked = useSelector(selectIsRevoked);
  const {purchaseStatus, restorePurchase} = usePurchaseStatus();
  const needsUpdate = unreadableRecords.some(({reason}) => reason === 'newerVersion');
  return (
    <>
      {unreadableRecords.length > 0 && (
        <Banner
          variant="error"
          title={t('patients.home.unreadableTitle', {count: unreadableRecords.length})}
          message={t(needsUpdate ? 'patients.home.newerVersionMessage' : 'patients.home.unreadableMessage')}
          actionLabel={t('patients.home.reviewUnreadable')}
          onAction={() => navigation.navigate('unreadableRecords')}
          style={styles.notice}
        />
      )}
      {isRevoked && <RevokedNotice purchaseStatus={purchaseStatus} onRestore={restorePurchase} style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({notice: {marginTop: spacing.small}});
