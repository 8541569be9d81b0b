import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

export function findButton(name: string | RegExp, isSelected?: boolean) {
  return screen.findByRole('button', { name, selected: isSelected });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}

/** The last button of a name is the topmost, such as the one in an open sheet. */
export async function pressLastButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function confirmDialog(title: string | RegExp, confirmLabel: string) {
  const dialog = await waitFor(() => screen.UNSAFE_getByProps({ role: 'alertdialog' }));
  expect(within(dialog).getByText(title)).toBeOnTheScreen();
  fireEvent.press(within(dialog).getByRole('button', { name: confirmLabel }));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  const selection = { start: text.length, end: text.length };
  fireEvent(input, 'selectionChange', { nativeEvent: { selection } });
}
