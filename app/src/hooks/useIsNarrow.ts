import { useWindowDimensions } from 'react-native';

/** In points at 100% text. */
const MIN_REGULAR_WIDTH = 340;

/** True on a small phone, and on a regular one with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
