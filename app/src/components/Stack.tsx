import type { ReactElement } from 'react';
import { type FlexAlignType, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function Stack({
  gap = spacing.md,
  align,
  justify,
  fills,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  const layout = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' } as const;
  return <Stack gap={spacing.sm} align="center" style={[layout, style]} {...props} />;
}
