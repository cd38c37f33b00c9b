import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  value: '2027-01-08',
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the dialog at local midnight of value', () => {
    render(<DatePicker {...PROPS} />);

    expect(getDialogOptions().value).toEqual(new Date(2027, 0, 8));
  });

  test('confirms the local day that was picked', () => {
    render(<DatePicker {...PROPS} />);

    getDialogOptions().onValueChange({}, new Date(2027, 1, 1));

    expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-02-01');
  });

  test('does not reopen the dialog when the parent renders again', () => {
    render(<DatePicker {...PROPS} />);

    screen.rerender(<DatePicker {...PROPS} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  let replacedPlatform;

  beforeAll(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'ios');
  });
  afterAll(() => replacedPlatform.restore());

  test('confirms the selected day when the button is pressed', () => {
    render(<DatePicker {...PROPS} />);

    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 9, 23, 59)));
    fireEvent.press(screen.getByText('OK'));

    expect(PROPS.onConfirm.mock.calls).toEqual([['2027-01-09']]);
  });

  test('confirms minimumDate when value is before it', () => {
    render(<DatePicker {...PROPS} minimumDate="2027-01-10" />);

    fireEvent.press(screen.getByText('OK'));

    expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-01-10');
  });

  test('dismisses when cancelled', () => {
    render(<DatePicker {...PROPS} />);

    fireEvent.press(screen.getByText('Cancel'));

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });
});
