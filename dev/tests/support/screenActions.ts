import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

export function findButton(name: string | RegExp, isSelected?: boolean) {
  return screen.findByRole('button', { name, selected: isSelected });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  const selection = { start: text.length, end: text.length };
  fireEvent(input, 'selectionChange', { nativeEvent: { selection } });
}
