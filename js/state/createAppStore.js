import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {appSlice} from './appSlice';
import {entitlementSlice} from './entitlementSlice';
import {createWriteQueue} from './records/createWriteQueue';
import {recordsSlice} from './records/recordsSlice';

/** Creates the store. Thunks receive `services`, with the store's write queue, as their extra argument. */
export function createAppStore(services) {
  return configureStore({
    reducer: combineSlices(appSlice, entitlementSlice, recordsSlice),
    preloadedState: {app: {...appSlice.getInitialState(), decimalSeparator: services.locale.decimalSeparator}},
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, writeQueue: createWriteQueue()}},
        // Both development checks traverse every patient on every action. Immer freezes the state in any case.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
