import {openApp} from './support/browser';
import {openTracing} from './support/tracing';

/** Runs in the page. Returns the names of each pair of `controls` that overlap. */
function findOverlaps(controls) {
  const getName = (control) => control.getAttribute('aria-label') ?? control.innerText;
  const doOverlap = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > 1 &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 1;
  return controls.flatMap((control, index) =>
    controls
      .slice(index + 1)
      .filter((other) => doOverlap(control.getBoundingClientRect(), other.getBoundingClientRect()))
      .map((other) => [control, other].map(getName)),
  );
}

it.each(['smallPhone', 'phone'])('opens a new tracing with no button over another on %s', async (device) => {
  const page = await openApp({device});
  await openTracing(page, {pointCount: 0});
  const buttons = page.getByTestId('tracingScreen').getByRole('button');
  await buttons.filter({hasText: 'Not visible'}).waitFor();
  expect(await buttons.evaluateAll(findOverlaps)).toEqual([]);
});

it('opens a complete tracing with columella clear of the zoom buttons on smallPhone', async () => {
  const page = await openApp({device: 'smallPhone'});
  await openTracing(page, {});
  const markerBox = await page.getByTestId('marker-Cm').evaluate((marker) => marker.getBoundingClientRect().toJSON());
  const buttonBox = await page.getByRole('button', {name: 'Zoom in'}).boundingBox();
  expect(markerBox.x).toBeLessThan(buttonBox.x);
});
