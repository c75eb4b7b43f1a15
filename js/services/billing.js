import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import {AppState} from 'react-native';

const OUTCOMES_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

const getErrorOutcome = (error) => OUTCOMES_BY_ERROR_CODE[error.code] ?? 'failed';
const isOwned = (purchase) => purchase.purchaseState === 'purchased' && !purchase.revocationDateIOS;

function getPurchaseOutcome(purchase) {
  if (isOwned(purchase)) {
    return 'purchased';
  }
  return purchase.purchaseState === 'pending' ? 'pending' : 'failed';
}

/** Google refunds a purchase that stays unacknowledged. A failure here is retried by the next ownership query. */
async function finishPurchase(purchase) {
  if (purchase.purchaseState !== 'pending' && !purchase.isAcknowledgedAndroid) {
    await Promise.allSettled([finishTransaction({purchase, isConsumable: false})]);
  }
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function notifyListeners(listeners, productIds) {
  productIds.forEach((productId) => listeners.forEach((listener) => listener(productId)));
}

/** Google Play also replies "already owned" while the payment is still pending, so the purchase's own state decides. */
async function queryExistingOutcome(productId) {
  const purchase = (await getAvailablePurchases()).find((candidate) => candidate.productId === productId);
  if (!purchase) {
    return 'failed';
  }
  await finishPurchase(purchase);
  return getPurchaseOutcome(purchase);
}

/** The store reports an outcome through the listeners, the request's promise or both; the first report counts. */
async function requestOutcome(productId) {
  let subscriptions;
  const {purchase, error} = await new Promise((resolve) => {
    const handlePurchase = (reported) => reported?.productId === productId && resolve({purchase: reported});
    const handleError = (reported) => resolve({error: reported});
    subscriptions = [purchaseUpdatedListener(handlePurchase), purchaseErrorListener(handleError)];
    requestPurchase({type: 'in-app', request: {apple: {sku: productId}, google: {skus: [productId]}}}).then(
      (result) => [result].flat().forEach(handlePurchase),
      handleError,
    );
  });
  subscriptions.forEach((subscription) => subscription.remove());
  if (purchase) {
    return getPurchaseOutcome(purchase);
  }
  return error.code === ErrorCode.AlreadyOwned ? queryExistingOutcome(productId) : getErrorOutcome(error);
}

/** Returns the Billing adapter for the App Store and Google Play. */
export function createBilling() {
  const purchasedListeners = new Set();
  const revokedListeners = new Set();
  let connectionPromise = null;
  let ownedProductIds = [];

  /** Runs `query` on an open store connection. After a failure, the next call connects again. */
  async function queryStore(query) {
    try {
      connectionPromise ??= initConnection();
      if (!(await connectionPromise)) {
        throw new Error('initConnection returned false: the store is unavailable on this device');
      }
      return await query();
    } catch (error) {
      connectionPromise = null;
      throw error;
    }
  }

  async function getOwnedProductIds() {
    const purchases = await queryStore(getAvailablePurchases);
    await Promise.all(purchases.map(finishPurchase));
    ownedProductIds = purchases.filter(isOwned).map((purchase) => purchase.productId);
    return ownedProductIds;
  }

  // Neither store announces a refund, and Google Play is silent about a payment that completed in the background.
  async function reportOwnershipChanges() {
    const previousIds = ownedProductIds;
    const currentIds = await getOwnedProductIds().catch(() => previousIds);
    notifyListeners(
      revokedListeners,
      previousIds.filter((productId) => !currentIds.includes(productId)),
    );
    notifyListeners(
      purchasedListeners,
      currentIds.filter((productId) => !previousIds.includes(productId)),
    );
  }

  AppState.addEventListener('change', (appState) => appState === 'active' && reportOwnershipChanges());
  purchaseUpdatedListener((purchase) => {
    notifyListeners(purchasedListeners, isOwned(purchase) ? [purchase.productId] : []);
    finishPurchase(purchase);
  });

  return {
    getOwnedProductIds,
    async getProduct(productId) {
      const products = await queryStore(() => fetchProducts({skus: [productId], type: 'in-app'}));
      if (!products?.[0]?.displayPrice) {
        throw new Error(`The store has no price for productId ${productId}`);
      }
      return products[0].displayPrice;
    },
    buy: (productId) => queryStore(() => requestOutcome(productId)).catch(getErrorOutcome),
    async restore() {
      await queryStore(restorePurchases);
      return getOwnedProductIds();
    },
    onPurchased: (listener) => addListener(purchasedListeners, listener),
    onRevoked: (listener) => addListener(revokedListeners, listener),
  };
}
