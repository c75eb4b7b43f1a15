import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DialogHost} from '../../components/DialogHost';
import {i18n} from '../../i18n/i18n';
import {paperTheme} from '../../theme/paperTheme';

const WINDOW_METRICS = {frame: {x: 0, y: 0, width: 820, height: 1180}, insets: {top: 0, right: 0, bottom: 0, left: 0}};

function Providers({children}) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <PaperProvider theme={paperTheme}>
          <DialogHost>{children}</DialogHost>
        </PaperProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

/** Renders a shared component inside the providers that it needs, without the store or a navigator. */
export function renderComponent(element) {
  return render(element, {wrapper: Providers});
}
