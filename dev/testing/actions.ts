import { fireEvent, screen, within } from '@testing-library/react-native';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** For a sheet whose button has the same name as the one that opened it. */
export function pressSheetButton(sheetTitle: string, name: string): void {
  fireEvent.press(within(screen.getByLabelText(sheetTitle)).getByRole('button', { name }));
}
