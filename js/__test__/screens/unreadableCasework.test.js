import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

it.each(['tracing', 'results', 'comparison', 'vto', 'export'])(
  'offers a retry on the %s screen when the casework cannot be read',
  async (name) => {
    await renderApp({
      scenario: {records: {'casework/adam': '{'}},
      route: {name, params: {patientId: 'adam', systemId: 'steiner'}},
    });
    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  },
);
