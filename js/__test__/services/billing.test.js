import * as store from 'expo-iap';
import {AppState} from 'react-native';
import {createBilling} from '../../services/billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT_ID = 'unlock';
const PURCHASE = {productId: PRODUCT_ID, purchaseState: 'purchased'};
const PENDING_PURCHASE = {productId: PRODUCT_ID, purchaseState: 'pending'};

let billing;

const emitEvent = (addListener, event) => addListener.mock.calls.forEach(([listener]) => listener(event));
const returnToForeground = () => AppState.addEventListener.mock.lastCall[1]('active');

beforeEach(() => {
  jest.resetAllMocks();
  store.initConnection.mockResolvedValue(true);
  store.getAvailablePurchases.mockResolvedValue([]);
  store.purchaseUpdatedListener.mockReturnValue({remove: jest.fn()});
  store.purchaseErrorListener.mockReturnValue({remove: jest.fn()});
  billing = createBilling();
});

describe('getProduct', () => {
  it('returns the localized price', async () => {
    store.fetchProducts.mockResolvedValue([{id: PRODUCT_ID, displayPrice: '39,99 €'}]);
    expect(await billing.getProduct(PRODUCT_ID)).toBe('39,99 €');
  });

  it.each([[[]], [null]])('rejects when the store replies %j', async (reply) => {
    store.fetchProducts.mockResolvedValue(reply);
    await expect(billing.getProduct(PRODUCT_ID)).rejects.toThrow('no price');
  });
});

describe('buy', () => {
  it.each([
    [PURCHASE, 'purchased'],
    [[PURCHASE], 'purchased'],
    [[PENDING_PURCHASE], 'pending'],
    [{...PURCHASE, purchaseState: 'unknown'}, 'failed'],
  ])('maps the reply %j to %s', async (reply, expectedOutcome) => {
    store.requestPurchase.mockResolvedValue(reply);
    expect(await billing.buy(PRODUCT_ID)).toBe(expectedOutcome);
  });

  it('takes the outcome from the listener when the reply is empty', async () => {
    store.requestPurchase.mockImplementation(async () => {
      setTimeout(() => emitEvent(store.purchaseUpdatedListener, PURCHASE));
      return null;
    });
    expect(await billing.buy(PRODUCT_ID)).toBe('purchased');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'failed'],
    ['billing-unavailable', 'failed'],
  ])('maps the error code %s to %s', async (code, expectedOutcome) => {
    store.requestPurchase.mockRejectedValue({code});
    expect(await billing.buy(PRODUCT_ID)).toBe(expectedOutcome);
  });

  it.each([
    [[PURCHASE], 'purchased'],
    [[PENDING_PURCHASE], 'pending'],
    [[], 'failed'],
  ])('maps already-owned, when the store lists %j, to %s', async (purchases, expectedOutcome) => {
    store.requestPurchase.mockRejectedValue({code: 'already-owned'});
    store.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await billing.buy(PRODUCT_ID)).toBe(expectedOutcome);
  });

  it('takes a cancellation from the error listener', async () => {
    store.requestPurchase.mockImplementation(async () =>
      emitEvent(store.purchaseErrorListener, {code: 'user-cancelled'}),
    );
    expect(await billing.buy(PRODUCT_ID)).toBe('cancelled');
  });

  it('fails when the store cannot connect', async () => {
    store.initConnection.mockResolvedValue(false);
    expect(await billing.buy(PRODUCT_ID)).toBe('failed');
  });
});

describe('finishing transactions', () => {
  it('finishes a purchase that the store delivers', () => {
    emitEvent(store.purchaseUpdatedListener, PURCHASE);
    expect(store.finishTransaction).toHaveBeenCalledWith({purchase: PURCHASE, isConsumable: false});
  });

  it('finishes an unacknowledged purchase that a query finds', async () => {
    store.getAvailablePurchases.mockResolvedValue([{...PURCHASE, isAcknowledgedAndroid: false}]);
    await billing.getOwnedProductIds();
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('leaves a pending purchase unfinished', () => {
    emitEvent(store.purchaseUpdatedListener, PENDING_PURCHASE);
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it('keeps a product owned when finishing fails', async () => {
    store.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    store.finishTransaction.mockRejectedValue({code: 'service-error'});
    expect(await billing.getOwnedProductIds()).toEqual([PRODUCT_ID]);
  });
});

describe('ownership', () => {
  it('excludes pending and refunded purchases', async () => {
    store.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE, {...PURCHASE, revocationDateIOS: 1}]);
    expect(await billing.restore()).toEqual([]);
  });

  it('connects again after a failed query', async () => {
    store.getAvailablePurchases.mockRejectedValueOnce({code: 'not-prepared'});
    await Promise.allSettled([billing.getOwnedProductIds()]);
    await billing.getOwnedProductIds();
    expect(store.initConnection).toHaveBeenCalledTimes(2);
  });

  it('reports a payment that completed in the background', async () => {
    const listener = jest.fn();
    billing.onPurchased(listener);
    store.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await returnToForeground();
    expect(listener).toHaveBeenCalledWith(PRODUCT_ID);
  });
});

describe('revocation', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    store.getAvailablePurchases.mockResolvedValueOnce([PURCHASE]);
    await billing.getOwnedProductIds();
    billing.onRevoked(listener);
  });

  it('is reported when a successful query lacks the product', async () => {
    await returnToForeground();
    expect(listener).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('is not reported when the query fails', async () => {
    store.getAvailablePurchases.mockRejectedValue({code: 'service-error'});
    await returnToForeground();
    expect(listener).not.toHaveBeenCalled();
  });
});
