import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);
export const pressTab = (name) => pressControl('tab', name);

/** Both taps arrive before React renders the result of the first. */
export async function pressButtonTwice(name) {
  const { onClick } = (await screen.findByRole('button', { name })).props;
  const event = { nativeEvent: {} };

  await act(async () => {
    onClick(event);
    onClick(event);
  });
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDateTime(fieldName, date) {
  await pressButton(fieldName);
  await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
}
