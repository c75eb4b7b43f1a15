import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {listNotices} from '../../components/results/listNotices';
import {RevokedNotice} from '../../components/RevokedNotice';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/spacing';
import {usePurchaseStatus} from '../hooks/usePurchaseStatus';

function ViewOnlyNotice() {
  const {purchaseStatus, restorePurchase} = usePurchaseStatus();
  return <RevokedNotice purchaseStatus={purchaseStatus} onRestore={restorePurchase} />;
}

/** The banners that qualify the results, or nothing when there are none. */
export const ResultsNotices = memo(function ResultsNotices({results, actions, style}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const notices = listNotices({results, actions, t, formatQuantity});
  if (notices.length === 0 && !results.isViewOnly) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      {results.isViewOnly && <ViewOnlyNotice />}
      {notices.map((notice) => (
        <Banner key={notice.message} {...notice} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({notices: {gap: spacing.small}});
