import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {I18nextProvider} from 'react-i18next';
import {i18n} from '../../i18n/i18n';
import {DatePicker} from '../../services/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn()},
}));

const TODAY = '2026-06-15';
const HALF_PAST_MIDNIGHT = new Date(2011, 2, 14, 0, 30);

function Providers({children}) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{top: 0, bottom: 0}}>{children}</SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('confirms the local day of the wheels on iOS', () => {
  const onConfirm = jest.fn();
  render(<DatePicker maximumDate={TODAY} value={null} title="Birth date" confirmLabel="Done" onConfirm={onConfirm} />, {
    wrapper: Providers,
  });
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, HALF_PAST_MIDNIGHT);
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  expect(onConfirm).toHaveBeenCalledWith('2011-03-14');
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('confirms the local day of the dialog', () => {
    const onConfirm = jest.fn();
    render(<DatePicker maximumDate={TODAY} value="2010-01-01" onConfirm={onConfirm} />);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, HALF_PAST_MIDNIGHT);
    expect(onConfirm).toHaveBeenCalledWith('2011-03-14');
  });

  it('passes a minimum date, without which the dialog rejects a birth date before 1970', () => {
    render(<DatePicker maximumDate={TODAY} value={null} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open.mock.lastCall[0].minimumDate.getFullYear()).toBe(1900);
  });

  it('opens the dialog once although its callbacks change', () => {
    render(<DatePicker maximumDate={TODAY} value={null} onConfirm={jest.fn()} />);
    screen.rerender(<DatePicker maximumDate={TODAY} value={null} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
