import {SAMPLES} from '../js/catalog/samples';
import {loadScenario, openApp, restartApp} from './support/browser';
import {buildRoutes, OWN_PATIENT} from './support/patients';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';

const BUY_NAME = /^Buy for £19\.99$/;

const openUnlock = (switches) => openApp({scenario: {switches, routes: buildRoutes(['unlock'])}});
const setSwitches = (page, switches) => page.evaluate((changes) => window.preview.setSwitches(changes), switches);
const readIsOwned = (page) =>
  page.evaluate(() => window.preview.readRecords()['entitlement/turcica.unlock']?.owned ?? false);

async function waitUntilBuyIsIdle(page) {
  await getControl(page, BUY_NAME).and(page.locator('[aria-busy="false"]')).waitFor();
}

it('acceptance check 1: a fresh install lists the samples, and Add patient shows Unlock', async () => {
  const page = await openApp();
  await pressControl(page, `See all ${SAMPLES.length}`);
  for (const {label} of SAMPLES) {
    await getControl(page, new RegExp(`^${label}, sample`)).waitFor();
  }
  await pressControl(page, 'Add patient');
  expect(await waitForText(page, 'Analyse your')).toBe('Analyse your own patients');
});

it('acceptance check 2: a cancelled purchase leaves no unlock and no banner', async () => {
  const page = await openUnlock({purchaseOutcome: 'cancelled'});
  await waitUntilBuyIsIdle(page);
  await setSwitches(page, {billingDelayMs: 500});
  await pressControl(page, BUY_NAME);
  await page.locator('[aria-busy="true"]').waitFor();
  await waitUntilBuyIsIdle(page);
  expect(await page.getByRole('alert').or(page.getByTestId('purchaseNotice')).count()).toBe(0);
  expect(await readIsOwned(page)).toBe(false);
});

it('opens the editor after a purchase, and stays unlocked after an offline restart', async () => {
  const page = await openUnlock();
  await pressControl(page, BUY_NAME);
  await waitForText(page, 'New patient');
  await setSwitches(page, {isOffline: true});
  await restartApp(page);
  await pressControl(page, 'Add patient');
  expect(await waitForText(page, 'New patient')).toBe('New patient');
});

it('shows a spinner and blocks Restore while the store is slow', async () => {
  const page = await openUnlock();
  await waitUntilBuyIsIdle(page);
  await setSwitches(page, {billingDelayMs: 60000});
  await pressControl(page, BUY_NAME);
  await getControl(page, BUY_NAME).getByRole('progressbar').waitFor();
  expect(await getControl(page, 'Restore purchase').isDisabled()).toBe(true);
});

it('stays locked while a purchase is pending, and opens the editor when the store confirms it', async () => {
  const page = await openUnlock({purchaseOutcome: 'pending'});
  await pressControl(page, BUY_NAME);
  await waitForText(page, 'Purchase pending');
  expect(await readIsOwned(page)).toBe(false);
  await page.evaluate(() => window.preview.completePendingPurchase());
  expect(await waitForText(page, 'New patient')).toBe('New patient');
});

it('explains a failed purchase and lets the user try again', async () => {
  const page = await openUnlock({purchaseOutcome: 'failed'});
  await pressControl(page, BUY_NAME);
  await waitForText(page, 'The purchase did not go through');
  expect(await readIsOwned(page)).toBe(false);
  await setSwitches(page, {purchaseOutcome: 'purchased'});
  await pressControl(page, BUY_NAME);
  expect(await waitForText(page, 'New patient')).toBe('New patient');
});

it('offers no purchase until the store can be reached', async () => {
  const page = await openUnlock({isOffline: true});
  await waitForText(page, 'The price could not be loaded');
  expect(await getControl(page, /^Buy/).count()).toBe(0);
  await setSwitches(page, {isOffline: false});
  expect(await getControl(page, BUY_NAME).isEnabled()).toBe(true);
});

it('can still retry the price after a failed restore', async () => {
  const page = await openUnlock({isOffline: true});
  await pressControl(page, 'Restore purchase');
  await waitForText(page, 'could not be reached');
  await pressControl(page, 'Try again');
  expect(await waitForText(page, 'The price')).toBe('The price could not be loaded');
});

it('tells an empty restore from an unreachable store', async () => {
  const page = await openUnlock();
  await pressControl(page, 'Restore purchase');
  await waitForText(page, 'No purchase to restore');
  await loadScenario(page, {switches: {isOffline: true}, routes: buildRoutes(['settings'])});
  await pressControl(page, 'Restore purchase');
  expect(await waitForText(page, 'could not be reached')).toBe('The store could not be reached');
});

it('keeps a patient viewable but removes the editing controls when the purchase is revoked', async () => {
  const page = await openApp({
    scenario: {
      patients: [OWN_PATIENT],
      tracings: [{patientId: 'p1', systemId: 'steiner'}],
      routes: buildRoutes(['patientDetail', {patientId: 'p1'}]),
    },
  });
  await getControl(page, 'Edit patient').waitFor();
  await page.evaluate(() => window.preview.revokePurchase());
  await getControl(page, 'Restore purchase').waitFor();
  expect(await page.getByRole('button', {name: /Edit patient|Recalibrate|Reset|New analysis/}).count()).toBe(0);
  expect(await getVisibleText(page, 'Complete').count()).toBe(1);
});
