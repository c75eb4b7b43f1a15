import {fireEvent, screen} from '@testing-library/react-native';
import {fakeComponents} from '../../../dev/components/fakeComponents';
import {renderApp} from '../support/renderApp';

const TIMEOUT_MS = 60000;

let isFaulty;

function FaultyScrollView(props) {
  if (isFaulty) {
    throw new Error('Rendering failed.');
  }
  return <fakeComponents.KeyboardAwareScrollView {...props} />;
}

beforeEach(async () => {
  isFaulty = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    scenario: {patients: [{id: 'p1', label: 'Zoë'}]},
    route: {name: 'patientEditor'},
    components: {KeyboardAwareScrollView: FaultyScrollView},
  });
}, TIMEOUT_MS);

afterEach(() => jest.restoreAllMocks());

it('shows the screen on a retry once the fault has gone', async () => {
  isFaulty = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(await screen.findByTestId('patientEditorScreen')).toBeTruthy();
});

it('goes back from a failed screen to Home with its patients', async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  expect(await screen.findByText('Zoë')).toBeTruthy();
});
