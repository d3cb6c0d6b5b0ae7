import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, View } from 'react-native';

import { DateTimePicker } from '../../src/services/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 10);
const CHOSEN_DATE = new Date(2027, 0, 9);
const MAXIMUM_DATE = new Date(2027, 0, 11);

const onConfirm = jest.fn();
const onCancel = jest.fn();

function renderDialog({ picker, confirm }) {
  return (
    <View>
      {picker}
      <Button title="Done" onPress={confirm} />
    </View>
  );
}

function createPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      value={INITIAL_DATE}
      maximumDate={MAXIMUM_DATE}
      colorScheme="dark"
      onConfirm={onConfirm}
      onCancel={onCancel}
      renderDialog={renderDialog}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createPicker());
});

if (Platform.OS === 'ios') {
  const getNativePicker = () => screen.UNSAFE_getByType('NativeDateTimePicker');

  test("renders the picker in the caller's dialog", () => {
    expect(getNativePicker().props).toMatchObject({
      mode: 'date',
      value: INITIAL_DATE,
      maximumDate: MAXIMUM_DATE,
      themeVariant: 'dark',
    });
  });

  test('does not confirm when the value changes', () => {
    fireEvent(getNativePicker(), 'valueChange', {}, CHOSEN_DATE);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('confirms the pending value', () => {
    fireEvent(getNativePicker(), 'valueChange', {}, CHOSEN_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });
}

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("opens the system dialog instead of the caller's", () => {
    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: INITIAL_DATE,
      maximumDate: MAXIMUM_DATE,
    });
    expect(screen.toJSON()).toBeNull();
  });

  test('does not reopen the dialog on re-render', () => {
    screen.rerender(createPicker({ value: new Date(), onConfirm: jest.fn() }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms the chosen value through the latest callback', () => {
    const latestOnConfirm = jest.fn();
    screen.rerender(createPicker({ onConfirm: latestOnConfirm }));
    getDialogOptions().onValueChange({}, CHOSEN_DATE);
    expect(latestOnConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('cancels when the dialog is dismissed', () => {
    getDialogOptions().onDismiss();
    expect(onCancel).toHaveBeenCalled();
  });

  test('closes the dialog on unmount', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
