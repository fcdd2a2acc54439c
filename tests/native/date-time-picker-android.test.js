import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '@/services/native/date-time-picker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => false }));

function createProps() {
  return { mode: 'date', value: new Date(2027, 0, 11), onConfirm: jest.fn(), onCancel: jest.fn() };
}

async function renderPicker() {
  const props = createProps();
  await render(<DateTimePicker {...props} />);
  const [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
  return { ...props, dialogOptions };
}

beforeEach(() => jest.clearAllMocks());

test('OK confirms the selected date', async () => {
  const { dialogOptions, onConfirm } = await renderPicker();

  dialogOptions.onValueChange({ nativeEvent: {} }, new Date(2027, 0, 18));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 18));
});

test('dismissing the dialog cancels', async () => {
  const { dialogOptions, onCancel } = await renderPicker();

  dialogOptions.onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a render with new props does not reopen the dialog', async () => {
  await renderPicker();

  await screen.rerender(<DateTimePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', async () => {
  await renderPicker();

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
