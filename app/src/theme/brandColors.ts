import { type Colord, colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export type ColorScheme = 'light' | 'dark';

export interface BrandColors {
  /** Text and icons on the surface, the background or `tint`. */
  text: string;
  /** Behind white text. */
  fill: string;
  tint: string;
  /** Behind white text; the same in both schemes. */
  gradient: readonly [string, string];
}

export const WHITE = '#FFFFFF';
export const MIN_TEXT_CONTRAST = 4.5;

/** Leaves room for the hero card's translucent secondary text and the muted background. */
const PREFERRED_CONTRAST = 5.6;
const LIGHTNESS_STEP = 0.01;
const GRADIENT_HUE_SHIFT = 19;
const SOPAN_GRADIENT = ['#4F46E5', '#7C3AED'] as const;

export const SOPAN_BRAND_COLORS: Record<ColorScheme, BrandColors> = {
  light: { text: '#4F46E5', fill: '#4F46E5', tint: '#EEF2FF', gradient: SOPAN_GRADIENT },
  dark: { text: '#A5B4FC', fill: '#5F62EE', tint: '#1E1B4B', gradient: SOPAN_GRADIENT },
};

/** Darkens or lightens `color`, away from `background`, until the pair reaches `minContrast`. */
function adjustContrast(color: Colord, background: string, minContrast: number): string {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjustedColor = color;
  while (colord(adjustedColor.toHex()).contrast(background) < minContrast) {
    adjustedColor = adjustedColor.lighten(step);
  }
  return adjustedColor.toHex();
}

/** Keeps the hue of `brandColor` (`#RRGGBB`) and moves its lightness until all text is readable. */
export function deriveBrandColors(brandColor: string | null, scheme: ColorScheme): BrandColors {
  if (brandColor === null) return SOPAN_BRAND_COLORS[scheme];
  const color = colord(brandColor);
  const { h, s } = color.toHsl();
  const gradient = [
    adjustContrast(color, WHITE, PREFERRED_CONTRAST),
    adjustContrast(color.rotate(GRADIENT_HUE_SHIFT), WHITE, PREFERRED_CONTRAST),
  ] as const;
  if (scheme === 'light') {
    const tint = colord({ h, s, l: 96 }).toHex();
    const text = adjustContrast(color, tint, PREFERRED_CONTRAST);
    return { text, fill: gradient[0], tint, gradient };
  }
  const tint = colord({ h, s: Math.min(s, 48), l: 18 }).toHex();
  return {
    text: adjustContrast(colord({ h, s, l: 76 }), tint, PREFERRED_CONTRAST),
    fill: adjustContrast(colord({ h, s, l: 60 }), WHITE, MIN_TEXT_CONTRAST),
    tint,
    gradient,
  };
}

export function withAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}
