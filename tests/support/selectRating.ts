import { fireEvent, screen } from '@testing-library/react-native';

/** `label` is the short name of a form item, or a CO code. */
export async function selectRating(label: string, rating: number): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${label}: ${rating} `) }));
}
