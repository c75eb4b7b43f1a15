const PRICE = '£19.99';

/**
 * Fakes the app store. `switches.purchaseOutcome`, `billingDelayMs` and `isOffline` script its replies, and
 * `completePendingPurchase` and `revokePurchase` send the notifications that a store sends by itself.
 */
export function createFakeBilling({switches, purchases}) {
  const purchaseListeners = new Set();
  const revocationListeners = new Set();

  const findProductIds = (state) => purchases.getKeys().filter((productId) => purchases.get(productId) === state);

  async function simulateStoreRequest() {
    if (switches.billingDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, switches.billingDelayMs));
    }
    if (switches.isOffline) {
      throw new Error('The store is unreachable (switches.isOffline).');
    }
  }

  async function getOwnedProductIds() {
    await simulateStoreRequest();
    return findProductIds('purchased');
  }

  function addListener(listeners, listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function changePurchases(previousState, nextState, listeners) {
    for (const productId of findProductIds(previousState)) {
      await purchases.setMany([[productId, nextState]]);
      if (!switches.isOffline) {
        listeners.forEach((listener) => listener(productId));
      }
    }
  }

  return {
    async getProduct() {
      await simulateStoreRequest();
      return PRICE;
    },
    async buy(productId) {
      await simulateStoreRequest();
      const outcome = switches.purchaseOutcome;
      if (outcome === 'purchased' || outcome === 'pending') {
        await purchases.setMany([[productId, outcome]]);
      }
      return outcome;
    },
    restore: getOwnedProductIds,
    getOwnedProductIds,
    onPurchased: (listener) => addListener(purchaseListeners, listener),
    onRevoked: (listener) => addListener(revocationListeners, listener),
    completePendingPurchase: () => changePurchases('pending', 'purchased', purchaseListeners),
    revokePurchase: () => changePurchases('purchased', 'revoked', revocationListeners),
  };
}
