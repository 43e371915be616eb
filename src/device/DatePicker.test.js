import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { isAppBusy } from '../stores/busyStore';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.useFakeTimers();

const LATE_ON_APRIL_FIRST = new Date(2027, 3, 1, 23, 30);
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DatePicker value="2027-03-31" onConfirm={onConfirm} onDismiss={onDismiss} />, {
    wrapper: PaperProvider,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  test('opens at local midnight of the value', () => {
    renderPicker('android');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ mode: 'date', value: new Date(2027, 2, 31) }),
    );
  });

  test('confirms the local date', () => {
    renderPicker('android');

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_ON_APRIL_FIRST);

    expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
  });

  test('does not reopen when its callbacks change', () => {
    renderPicker('android');

    screen.rerender(<DatePicker value="2027-03-31" onConfirm={jest.fn()} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  function selectDateAndPress(buttonLabel) {
    renderPicker('ios');
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_ON_APRIL_FIRST));
    fireEvent.press(screen.getByText(buttonLabel));
  }

  test('Done confirms the selected local date', () => {
    selectDateAndPress('Done');

    expect(onConfirm.mock.calls).toEqual([['2027-04-01']]);
  });

  test('the buttons do not stretch the dialog', () => {
    renderPicker('ios');

    expect(screen.getByTestId('date-picker-actions')).toHaveStyle({ flexGrow: 0 });
  });

  test('Cancel discards the selection', () => {
    selectDateAndPress('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

test('an open date picker defers app updates', () => {
  renderPicker('android');

  expect(isAppBusy()).toBe(true);
});
