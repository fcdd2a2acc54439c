import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { OverlayHost } from '@/components/overlay-host';
import { UiProvider } from '@/components/ui-provider';
import { DateTimePicker } from '@/services/native/date-time-picker.ios';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderPicker({ minimumDate } = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <UiProvider>
      <OverlayHost>
        <DateTimePicker
          minimumDate={minimumDate}
          mode="date"
          title="Start date"
          value={new Date(2027, 0, 11)}
          {...handlers}
        />
      </OverlayHost>
    </UiProvider>,
  );
  return handlers;
}

async function selectDate(date) {
  const [{ onValueChange }] = NativeDateTimePicker.mock.lastCall;
  await act(() => onValueChange({ nativeEvent: {} }, date));
}

test('Done confirms the selected date', async () => {
  const { onConfirm } = await renderPicker();
  await selectDate(new Date(2027, 0, 18));

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 18));
});

test('Done confirms minimumDate in place of an earlier value', async () => {
  const { onConfirm } = await renderPicker({ minimumDate: new Date(2027, 0, 13) });

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 13));
});

test('Cancel calls onCancel', async () => {
  const { onCancel } = await renderPicker();

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
