import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Until the first layout, assumes a full-width card. */
export function useChartWidth(): [number, (event: LayoutChangeEvent) => void] {
  const estimatedWidth = useWindowDimensions().width - 4 * spacing.lg;
  const [width, setWidth] = useState(0);
  return [width || estimatedWidth, (event) => setWidth(event.nativeEvent.layout.width)];
}
