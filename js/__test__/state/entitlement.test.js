import {selectIsRevoked, selectIsUnlocked, selectPrice, selectPurchaseStatus} from '../../state/entitlementSlice';
import {buyUnlock, loadPrice, restoreUnlock} from '../../state/entitlementThunks';
import {createTestApp, flushPromises} from '../support/createTestApp';

const selectSummary = (state) => [selectIsUnlocked(state), selectPurchaseStatus(state)];

async function buyWithSwitches(switches) {
  const app = await createTestApp();
  app.services.setSwitches(switches);
  await app.runThunk(buyUnlock());
  return app;
}

async function setOffline(app, isOffline) {
  app.services.setSwitches({isOffline});
  await flushPromises();
}

it.each([
  [{purchaseOutcome: 'purchased'}, true, 'idle'],
  [{purchaseOutcome: 'cancelled'}, false, 'idle'],
  [{purchaseOutcome: 'pending'}, false, 'pending'],
  [{purchaseOutcome: 'failed'}, false, 'failed'],
  [{isOffline: true}, false, 'failed'],
  [{isStorageFull: true}, true, 'idle'],
])('a purchase with %j leaves unlocked %s and status %s', async (switches, ...expectedSummary) => {
  expect((await buyWithSwitches(switches)).select(selectSummary)).toEqual(expectedSummary);
});

it('ignores a second tap while a slow purchase runs', async () => {
  const {store, services, select} = await createTestApp();
  const buy = jest.spyOn(services.billing, 'buy').mockReturnValue(new Promise(() => {}));
  store.dispatch(buyUnlock());
  store.dispatch(buyUnlock());
  expect([buy.mock.calls.length, select(selectPurchaseStatus)]).toEqual([1, 'buying']);
});

it('unlocks when a pending purchase completes', async () => {
  const app = await buyWithSwitches({purchaseOutcome: 'pending'});
  await app.services.billing.completePendingPurchase();
  expect(app.select(selectSummary)).toEqual([true, 'idle']);
});

it('unlocks at launch when a pending purchase completed unnoticed', async () => {
  const app = await buyWithSwitches({purchaseOutcome: 'pending'});
  await setOffline(app, true);
  await app.services.billing.completePendingPurchase();
  app.device.switches.isOffline = false;
  expect((await app.restart()).select(selectIsUnlocked)).toBe(true);
});

it('restores a purchase made on another device', async () => {
  const app = await createTestApp();
  await app.services.billing.buy('turcica.unlock');
  await app.runThunk(restoreUnlock());
  expect(app.select(selectSummary)).toEqual([true, 'restored']);
});

it.each([
  [false, 'nothingToRestore'],
  [true, 'restoreFailed'],
])('a restore without a purchase, with isOffline %s, gives %s', async (isOffline, expectedStatus) => {
  const app = await createTestApp();
  await setOffline(app, isOffline);
  await app.runThunk(restoreUnlock());
  expect(app.select(selectSummary)).toEqual([false, expectedStatus]);
});

it('stays unlocked after an offline launch', async () => {
  const app = await createTestApp({isUnlocked: true});
  await setOffline(app, true);
  expect((await app.restart()).select(selectIsUnlocked)).toBe(true);
});

it('stays unlocked when the verification fails', async () => {
  const app = await createTestApp({isUnlocked: true});
  const configureServices = ({billing}) => jest.spyOn(billing, 'getOwnedProductIds').mockRejectedValue(new Error());
  expect((await app.restart({configureServices})).select(selectIsUnlocked)).toBe(true);
});

it('applies a revocation that happened offline once the network returns', async () => {
  const app = await createTestApp({isUnlocked: true});
  await setOffline(app, true);
  await app.services.billing.revokePurchase();
  expect(app.select(selectIsRevoked)).toBe(false);
  await setOffline(app, false);
  expect(app.select(selectIsRevoked)).toBe(true);
});

it('stays revoked after an offline launch', async () => {
  const app = await createTestApp({isUnlocked: true});
  await app.services.billing.revokePurchase();
  await setOffline(app, true);
  expect((await app.restart()).select(selectIsRevoked)).toBe(true);
});

it('does not call a user who never bought the unlock revoked', async () => {
  expect((await createTestApp()).select(selectIsRevoked)).toBe(false);
});

it('ignores a verification that started before the purchase', async () => {
  let resolveQuery;
  const query = new Promise((resolve) => (resolveQuery = resolve));
  const configureServices = ({billing}) => jest.spyOn(billing, 'getOwnedProductIds').mockReturnValue(query);
  const app = await createTestApp({isUnlocked: true, configureServices});
  resolveQuery([]);
  await flushPromises();
  expect(app.select(selectIsUnlocked)).toBe(true);
});

it('loads the price again when the network returns', async () => {
  const app = await createTestApp();
  await setOffline(app, true);
  await app.runThunk(loadPrice());
  expect(app.select(selectPrice).status).toBe('failed');
  await setOffline(app, false);
  expect(app.select(selectPrice)).toEqual({status: 'ready', text: '£19.99'});
});
