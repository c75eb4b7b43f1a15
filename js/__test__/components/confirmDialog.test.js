import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Keyboard, Text} from 'react-native';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {renderComponent} from '../support/renderComponent';

function createPage(dialogProps) {
  return (
    <>
      <Text>Page</Text>
      <ConfirmDialog isVisible title="Delete?" confirmLabel="Delete" {...dialogProps} />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

it('limits the width of its background on a wide iOS window', () => {
  renderComponent(createPage());
  expect(screen.getByTestId('confirmDialog-surface-outer-layer')).toHaveStyle({width: 420});
});

it('fits the height that the keyboard leaves', () => {
  renderComponent(createPage({hasTextInput: true}));
  fireEvent(screen.getByTestId('confirmDialog'), 'layout', {nativeEvent: {layout: {width: 844, height: 190}}});
  expect(screen.getByTestId('confirmDialog-surface')).toHaveStyle({maxHeight: 174});
});

it('closes the keyboard of the screen behind', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderComponent(createPage());
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('hides the screen behind from screen readers until it closes', () => {
  renderComponent(createPage());
  expect(screen.queryByText('Page')).toBeNull();
  screen.rerender(createPage({isVisible: false}));
  expect(screen.getByText('Page')).toBeOnTheScreen();
});

it('cancels on the hardware back button, and keeps the press from the navigator', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onCancel = jest.fn();
  renderComponent(createPage({onCancel}));
  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(onCancel).toHaveBeenCalledTimes(1);
});
