import {createThunk} from './createThunk';
import {
  selectIsUnlocked,
  selectOwnershipRevision,
  selectPrice,
  selectPurchaseStatus,
  setOwned,
  setPrice,
  setPurchaseStatus,
  UNLOCK_PRODUCT_ID,
} from './entitlementSlice';
import {selectRecord} from './records/recordsSlice';
import {saveRecords} from './records/recordThunks';

const PURCHASE_STATUS_BY_OUTCOME = {purchased: 'idle', cancelled: 'idle', pending: 'pending', failed: 'failed'};

const isBillingIdle = (_, {getState}) => !['buying', 'restoring'].includes(selectPurchaseStatus(getState()));

// A failure to cache is not shown: the next verification writes the record again.
const applyOwnership = createThunk('entitlement/apply', async (owned, {dispatch, getState}) => {
  if (!owned && !selectIsUnlocked(getState())) {
    return;
  }
  dispatch(setOwned(owned));
  const value = {productId: UNLOCK_PRODUCT_ID, owned, verifiedAt: new Date().toISOString()};
  await dispatch(saveRecords([{type: 'entitlement', id: UNLOCK_PRODUCT_ID, value}]));
});

// A failed query rejects this thunk and changes nothing.
const verifyOwnership = createThunk('entitlement/verify', async (_, {dispatch, getState, extra: {billing}}) => {
  const revision = selectOwnershipRevision(getState());
  const ownedProductIds = await billing.getOwnedProductIds();
  // A purchase or revocation that arrived during the query is newer than its reply.
  if (selectOwnershipRevision(getState()) === revision) {
    await dispatch(applyOwnership(ownedProductIds.includes(UNLOCK_PRODUCT_ID)));
  }
});

export const loadPrice = createThunk('entitlement/loadPrice', async (_, {dispatch, getState, extra: {billing}}) => {
  if (selectPrice(getState()).status === 'ready') {
    return;
  }
  dispatch(setPrice({status: 'loading', text: null}));
  const text = await billing.getProduct(UNLOCK_PRODUCT_ID).catch(() => null);
  dispatch(setPrice({status: text ? 'ready' : 'failed', text}));
});

export const buyUnlock = createThunk(
  'entitlement/buy',
  async (_, {dispatch, getState, extra: {billing}}) => {
    dispatch(setPurchaseStatus('buying'));
    const outcome = await billing.buy(UNLOCK_PRODUCT_ID).catch(() => 'failed');
    if (outcome === 'purchased') {
      await dispatch(applyOwnership(true));
    }
    dispatch(setPurchaseStatus(selectIsUnlocked(getState()) ? 'idle' : PURCHASE_STATUS_BY_OUTCOME[outcome]));
  },
  {condition: isBillingIdle},
);

export const restoreUnlock = createThunk(
  'entitlement/restore',
  async (_, {dispatch, extra: {billing}}) => {
    dispatch(setPurchaseStatus('restoring'));
    const ownedProductIds = await billing.restore().catch(() => null);
    if (ownedProductIds?.includes(UNLOCK_PRODUCT_ID)) {
      await dispatch(applyOwnership(true));
      dispatch(setPurchaseStatus('restored'));
    } else {
      dispatch(setPurchaseStatus(ownedProductIds ? 'nothingToRestore' : 'restoreFailed'));
    }
  },
  {condition: isBillingIdle},
);

/** Applies the cached entitlement, then follows the store's notifications and verifies on each connection. */
export function startEntitlement() {
  return (dispatch, getState, {billing, networkStatus}) => {
    const cachedEntitlement = selectRecord(getState(), 'entitlement', UNLOCK_PRODUCT_ID);
    if (cachedEntitlement) {
      dispatch(setOwned(cachedEntitlement.owned));
    }

    const createListener = (owned) => (productId) => {
      if (productId === UNLOCK_PRODUCT_ID) {
        dispatch(applyOwnership(owned));
      }
    };
    billing.onPurchased(createListener(true));
    billing.onRevoked(createListener(false));

    networkStatus.subscribe((isConnected) => {
      if (!isConnected) {
        return;
      }
      dispatch(verifyOwnership());
      if (selectPrice(getState()).status === 'failed') {
        dispatch(loadPrice());
      }
    });
  };
}
