import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button of that name, which is the topmost: a dialog repeats its trigger's. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function confirmDialog(title: string, confirmLabel: string) {
  await screen.findByText(title);
  await pressButton(confirmLabel);
}
