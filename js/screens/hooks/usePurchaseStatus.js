import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {clearPurchaseStatus, selectPurchaseStatus} from '../../state/entitlementSlice';
import {restoreUnlock} from '../../state/entitlementThunks';

/** Returns the status of the last purchase or restore, and clears its outcome when the screen loses focus. */
export function usePurchaseStatus() {
  const dispatch = useDispatch();
  const purchaseStatus = useSelector(selectPurchaseStatus);
  useFocusEffect(useCallback(() => () => dispatch(clearPurchaseStatus()), [dispatch]));
  return {purchaseStatus, restorePurchase: () => dispatch(restoreUnlock())};
}
