import {createFakeDevice} from '../../../dev/createFakeDevice';
import {createFakeServices} from '../../../dev/createFakeServices';
import {prepareSampleImage} from '../../../dev/seedScenario';
import {startApp} from '../../state/appSlice';
import {createAppStore} from '../../state/createAppStore';
import {buyUnlock} from '../../state/entitlementThunks';
import {createPatient} from '../../state/patientThunks';

/** Waits for the work that the fakes' promises have queued, such as the verification of the unlock. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Starts the app's store on fakes. `configureServices(services)` may replace methods before the launch, and the other
 * options go to `createFakeServices`. `restart()` starts a new app on the same device.
 */
export async function createTestApp({isUnlocked, device = createFakeDevice(), configureServices, ...options} = {}) {
  const services = createFakeServices({device, ...options});
  configureServices?.(services);
  const store = createAppStore(services);
  const runThunk = (thunk) => store.dispatch(thunk).unwrap();
  const prepareImage = (sampleId = 'adam') => prepareSampleImage(services.fileSystem, sampleId);

  await store.dispatch(startApp());
  await flushPromises();
  if (isUnlocked) {
    await runThunk(buyUnlock());
  }

  return {
    device,
    services,
    store,
    runThunk,
    prepareImage,
    select: (selector, ...selectorArguments) => selector(store.getState(), ...selectorArguments),
    addPatient: async (fields) =>
      runThunk(createPatient({label: 'Test patient', image: await prepareImage(), ...fields})),
    restart: (restartOptions) => createTestApp({device, ...restartOptions}),
  };
}
