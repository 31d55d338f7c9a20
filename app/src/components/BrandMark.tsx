import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { WHITE } from '../theme/brandColors';
import { ACCENT_COLOR } from '../theme/colors';
import { useBrandColors } from '../theme/ThemeProvider';

/** Sopan's mark: three rising steps under a dot. assets/mark.svg has the same shapes. */
export function BrandMark({ size = 40 }: { size?: number }): ReactElement {
  const { gradient } = useBrandColors();
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M22 74H39V58H57V42H77"
          fill="none"
          stroke={WHITE}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={69} cy={25} r={6.5} fill={ACCENT_COLOR} />
      </Svg>
    </LinearGradient>
  );
}
