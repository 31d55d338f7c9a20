import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import { type BrandColors, type ColorScheme, deriveBrandColors } from './brandColors';
import { buildColors, buildHeroColors, type Colors } from './colors';

interface Theme {
  scheme: ColorScheme;
  brand: BrandColors;
  colors: Colors;
}

function buildTheme(scheme: ColorScheme, brandColor: string | null): Theme {
  const brand = deriveBrandColors(brandColor, scheme);
  return { scheme, brand, colors: buildColors(scheme, brand) };
}

const ThemeContext = createContext(buildTheme('light', null));

interface ThemeProviderProps {
  /** Null uses Sopan's indigo. */
  brandColor: string | null;
  /** Defaults to the enclosing provider's scheme. */
  scheme?: ColorScheme;
  children: ReactNode;
}

/** Can be nested, for example to preview a brand colour in both schemes. */
export function ThemeProvider({ brandColor, scheme, children }: ThemeProviderProps): ReactElement {
  const inheritedScheme = use(ThemeContext).scheme;
  const theme = useMemo(
    () => buildTheme(scheme ?? inheritedScheme, brandColor),
    [scheme, inheritedScheme, brandColor],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

interface PaletteProviderProps {
  palette: 'surface' | 'hero';
  children: ReactNode;
}

export function PaletteProvider({ palette, children }: PaletteProviderProps): ReactElement {
  const { scheme, brand } = use(ThemeContext);
  const theme = useMemo(() => {
    const colors = buildColors(scheme, brand);
    return { scheme, brand, colors: palette === 'hero' ? buildHeroColors(colors) : colors };
  }, [scheme, brand, palette]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useColors(): Colors {
  return use(ThemeContext).colors;
}

export function useBrandColors(): BrandColors {
  return use(ThemeContext).brand;
}

export function useScheme(): ColorScheme {
  return use(ThemeContext).scheme;
}
