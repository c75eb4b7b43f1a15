import {chromium} from 'playwright-core';
import which from 'which';
import {DEVICES} from './devices';

// The headless shell comes first: it opens a page in a third of the time.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'];
const ACTION_TIMEOUT_MS = 30000;
const LAUNCH_TIMEOUT_MS = 120000;

let browserPromise = null;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function getBrowser() {
  browserPromise ??= chromium.launch({executablePath: findChromium(), args: LAUNCH_ARGUMENTS});
  return browserPromise;
}

export async function closePages() {
  const browser = await browserPromise;
  await Promise.all(browser?.contexts().map((context) => context.close()) ?? []);
}

export async function closeBrowser() {
  await (await browserPromise)?.close();
  browserPromise = null;
}

function waitForPreview(page) {
  return page.waitForFunction(() => window.preview, null, {timeout: LAUNCH_TIMEOUT_MS});
}

/** Replaces the stored data and the screen stack. Returns the real ids of the scenario's aliases. */
export function loadScenario(page, scenario) {
  return page.evaluate((definition) => window.preview.loadScenario(definition), scenario);
}

/** Reloads the page, which keeps the stored data and opens Home. */
export async function restartApp(page) {
  await page.reload({timeout: LAUNCH_TIMEOUT_MS});
  await waitForPreview(page);
}

/**
 * Opens the preview as a fresh install, or on `scenario`. `device` is a key of DEVICES, and `contextOptions` go to
 * Playwright. The page gains `errorMessages` (console errors and exceptions), `requestUrls` and `scenarioIds`.
 */
export async function openApp({device = 'phone', scenario, ...contextOptions} = {}) {
  const {width, height, insets, fontScale = 1} = DEVICES[device];
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport: {width, height},
    hasTouch: true,
    locale: 'en-GB',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = Object.assign(await context.newPage(), {errorMessages: [], requestUrls: []});
  page.on('pageerror', (error) => page.errorMessages.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && page.errorMessages.push(message.text()));
  page.on('request', (request) => page.requestUrls.push(request.url()));

  // Hot reloading would restart the app in the middle of a test that uses a development server.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});

  await page.goto(`${process.env.PREVIEW_URL}/?controls=off&fontScale=${fontScale}`, {timeout: LAUNCH_TIMEOUT_MS});
  await waitForPreview(page);
  if (scenario) {
    page.scenarioIds = await loadScenario(page, scenario);
  }
  return page;
}
