import { fireEvent, screen } from '@testing-library/react-native';

/** Presses keypad keys by their accessible names. */
export function pressKeys(...keyNames: string[]): void {
  for (const keyName of keyNames) fireEvent.press(screen.getByLabelText(keyName));
}
