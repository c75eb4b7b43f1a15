import {act, render, screen} from '@testing-library/react-native';
import {fakeComponents} from '../../../dev/components/fakeComponents';
import {createFakeDevice} from '../../../dev/createFakeDevice';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedScenario} from '../../../dev/seedScenario';
import {App} from '../../App';

// The native provider renders nothing until the platform reports its insets.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const LAUNCH_TIMEOUT_MS = 20000;
const TRANSITION_DURATION_MS = 600;

/**
 * Renders the whole app on fakes and waits for its launch. `scenario` seeds the storage as in the preview, `route` is
 * a `{name, params}` to open above Home, and `components` replaces fake components. Returns `{services, ids}`.
 */
export async function renderApp({scenario = {}, route, components} = {}) {
  const device = createFakeDevice();
  const ids = await seedScenario(createFakeServices({device}), scenario);
  await device.records.setMany(Object.entries(scenario.records ?? {}));
  const services = {...createFakeServices({device}), components: {...fakeComponents, ...components}};
  const initialNavigationState = route && {index: 1, routes: [{name: 'home'}, route]};
  render(<App services={services} initialNavigationState={initialNavigationState} />);
  await screen.findByTestId('homeScreen', {includeHiddenElements: true}, {timeout: LAUNCH_TIMEOUT_MS});
  await act(() => new Promise((resolve) => setTimeout(resolve, TRANSITION_DURATION_MS)));
  return {services, ids};
}
