import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DialogHost} from './components/DialogHost';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ServicesContext} from './hooks/useServices';
import {i18n} from './i18n/i18n';
import {AppNavigator} from './navigation/AppNavigator';
import {AutosaveErrorBanner} from './navigation/AutosaveErrorBanner';
import {LaunchGate} from './navigation/LaunchGate';
import {createAppStore} from './state/createAppStore';
import {paperTheme} from './theme/paperTheme';

/** `services` holds one adapter per device capability. `initialNavigationState` opens a stack other than Home. */
export function App({services, initialNavigationState}) {
  const [store] = useState(() => createAppStore(services));
  const {KeyboardProvider} = services.components;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={paperTheme}>
                  <ErrorBoundary>
                    <LaunchGate>
                      <DialogHost>
                        <AppNavigator initialState={initialNavigationState} />
                      </DialogHost>
                      <AutosaveErrorBanner />
                    </LaunchGate>
                  </ErrorBoundary>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
