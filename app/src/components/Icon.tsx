import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour, where no tone fits. */
  color?: string;
}

export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const colors = useColors();
  const toneColor = tone ? colors[tone].text : colors.text;
  return <Ionicons name={name} size={size} color={color ?? toneColor} aria-hidden />;
}
