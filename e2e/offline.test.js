import {getSample} from '../js/catalog/samples';
import {getSystem} from '../js/catalog/systems';
import {openApp} from './support/browser';
import {pressControl, waitForText} from './support/queries';
import {exportReport} from './support/reports';
import {createViewerInput} from './support/viewerInput';

const {referencePoints} = getSample('adam');
const isRemote = (url) => !/^(data|blob|about):/.test(url) && !url.startsWith(process.env.PREVIEW_URL);

let page;
let report;

// The preview's own server stands for the installed app's files, so it stays reachable.
beforeAll(async () => {
  page = await openApp({scenario: {switches: {isOffline: true}}});
  await page.route(
    (url) => isRemote(url.href),
    (route) => route.abort('internetdisconnected'),
  );
  await pressControl(page, /^Adam/);
  await pressControl(page, 'New analysis');
  await pressControl(page, /^Tweed/);
  const input = await createViewerInput(page);
  for (const [index, code] of getSystem('tweed').requiredLandmarkCodes.entries()) {
    await waitForText(page, `Point ${index + 1} of`);
    await input.finger.tapPoint(await input.locate(referencePoints[code]));
  }
  await pressControl(page, 'Results');
  await pressControl(page, 'Export PDF');
  report = await exportReport(page);
});

it('acceptance check 11: tracing, results and export work without a network', () => {
  expect(report.html).toContain('6 of 6 placed');
  expect(page.errorMessages).toEqual([]);
});

it('requests nothing from another host between launch and export', () => {
  expect(page.requestUrls.filter(isRemote)).toEqual([]);
});
