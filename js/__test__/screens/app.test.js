import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {getSample} from '../../catalog/samples';
import {renderApp} from '../support/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', {name}));

afterEach(() => jest.restoreAllMocks());

it('hides a teaching note until it is asked for', async () => {
  const {title} = getSample('bianca').teachingNote;
  await renderApp({route: {name: 'patientDetail', params: {patientId: 'bianca'}}});
  expect(screen.queryByText(title)).toBeNull();
  await pressButton('Teaching note');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('names each missing field when an empty form is saved', async () => {
  await renderApp({scenario: {isUnlocked: true}, route: {name: 'patientEditor'}});
  await pressButton('Save');
  expect(screen.getByText('Enter a label.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the cephalogram.')).toBeOnTheScreen();
});

it('shares a past report from the patient page', async () => {
  const {services} = await renderApp({
    scenario: {reports: [{patientId: 'adam', systemId: 'steiner'}]},
    route: {name: 'patientDetail', params: {patientId: 'adam'}},
  });
  await pressButton('Share Steiner report');
  await waitFor(() => expect(services.calls.share).toEqual([expect.objectContaining({mimeType: 'application/pdf'})]));
});

it('replaces a screen that throws with a recovery card, and shows the screen again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function KeyboardAwareScrollView(props) {
    if (shouldThrow) {
      throw new Error('Render failure');
    }
    return <ScrollView {...props} />;
  }
  await renderApp({
    scenario: {isUnlocked: true},
    route: {name: 'patientEditor'},
    components: {KeyboardAwareScrollView},
  });
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  shouldThrow = false;
  await pressButton('Try again');
  expect(screen.getByText('New patient')).toBeOnTheScreen();
});
