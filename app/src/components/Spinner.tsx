import { Spinner as GluestackSpinner } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';

import { useColors } from '../theme/ThemeProvider';

export function Spinner({ color }: { color?: string }): ReactElement {
  const colors = useColors();
  return <GluestackSpinner color={color ?? colors.primary.text} aria-label="Working" />;
}
