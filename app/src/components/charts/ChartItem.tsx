import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '../Touchable';

interface ChartItemProps {
  accessibilityLabel: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One bar or cell: a single element for screen readers, and a button when it opens its data. */
export function ChartItem({ accessibilityLabel, onPress, ...props }: ChartItemProps): ReactElement {
  if (onPress) return <Touchable aria-label={accessibilityLabel} onPress={onPress} {...props} />;
  return <View accessible role="img" aria-label={accessibilityLabel} {...props} />;
}
