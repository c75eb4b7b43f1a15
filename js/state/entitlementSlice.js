import {createSlice} from '@reduxjs/toolkit';

export const UNLOCK_PRODUCT_ID = 'turcica.unlock';

const UNFINISHED_STATUSES = ['buying', 'restoring', 'pending'];

// Ownership is held apart from its stored record, so a purchase unlocks the app even when storage is full.
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    ownership: 'none',
    ownershipRevision: 0,
    purchaseStatus: 'idle',
    price: {status: 'loading', text: null},
  },
  reducers: {
    setOwned(state, {payload: isOwned}) {
      state.ownership = isOwned ? 'owned' : 'revoked';
      state.ownershipRevision += 1;
      if (isOwned && state.purchaseStatus === 'pending') {
        state.purchaseStatus = 'idle';
      }
    },
    setPurchaseStatus(state, {payload: purchaseStatus}) {
      state.purchaseStatus = purchaseStatus;
    },
    clearPurchaseStatus(state) {
      if (!UNFINISHED_STATUSES.includes(state.purchaseStatus)) {
        state.purchaseStatus = 'idle';
      }
    },
    setPrice(state, {payload: price}) {
      state.price = price;
    },
  },
});

export const {setOwned, setPurchaseStatus, clearPurchaseStatus, setPrice} = entitlementSlice.actions;

export const selectIsUnlocked = (state) => state.entitlement.ownership === 'owned';
export const selectIsRevoked = (state) => state.entitlement.ownership === 'revoked';
export const selectOwnershipRevision = (state) => state.entitlement.ownershipRevision;
export const selectPurchaseStatus = (state) => state.entitlement.purchaseStatus;
export const selectPrice = (state) => state.entitlement.price;
