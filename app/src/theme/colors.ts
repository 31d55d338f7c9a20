import type { Level } from '@sopan/domain/reports/types';

import { type BrandColors, type ColorScheme, WHITE, withAlpha } from './brandColors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export interface ToneColors {
  /** Text and icons on the surface or on `tint`. */
  text: string;
  tint: string;
  /** Bars and dots. */
  fill: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  muted: string;
  border: string;
  text: string;
  textSecondary: string;
  /** Text on `primary.fill` and `destructive`. */
  onPrimary: string;
  destructive: string;
  backdrop: string;
  gradient: readonly [string, string];
  levels: Record<Level, string>;
}

export const LEVEL_TONES: Record<Level, Tone> = {
  0: 'danger',
  1: 'warning',
  2: 'primary',
  3: 'success',
};

export const ACCENT_COLOR = '#FCD34D';

const SHARED_COLORS = {
  onPrimary: WHITE,
  destructive: '#DC2626',
  levels: { 0: '#EF4444', 1: '#F59E0B', 2: '#818CF8', 3: '#10B981' },
};

const SCHEME_COLORS = {
  light: {
    background: '#F8FAFC',
    surface: WHITE,
    muted: '#F1F5F9',
    border: '#E2E8F0',
    text: '#0F172A',
    textSecondary: '#5D6C83',
    backdrop: 'rgba(15, 23, 42, 0.55)',
    neutral: { text: '#5D6C83', tint: '#F1F5F9', fill: '#94A3B8' },
    success: { text: '#047857', tint: '#ECFDF5', fill: '#10B981' },
    warning: { text: '#B45309', tint: '#FFFBEB', fill: '#F59E0B' },
    danger: { text: '#B91C1C', tint: '#FEF2F2', fill: '#EF4444' },
  },
  dark: {
    background: '#0B1120',
    surface: '#151E31',
    muted: '#1E293B',
    border: '#263349',
    text: '#F1F5F9',
    textSecondary: '#94A3B8',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    neutral: { text: '#94A3B8', tint: '#1E293B', fill: '#64748B' },
    success: { text: '#6EE7B7', tint: '#07332A', fill: '#10B981' },
    warning: { text: '#FCD34D', tint: '#3A2A0A', fill: '#F59E0B' },
    danger: { text: '#FCA5A5', tint: '#42161B', fill: '#EF4444' },
  },
};

export function buildColors(scheme: ColorScheme, { gradient, ...primary }: BrandColors): Colors {
  return { ...SHARED_COLORS, ...SCHEME_COLORS[scheme], primary, gradient };
}

/** The palette inside a hero card, so that every component is readable on the gradient. */
export function buildHeroColors(colors: Colors): Colors {
  const track = withAlpha(WHITE, 0.22);
  const plain = { text: WHITE, tint: 'rgba(15, 23, 42, 0.22)', fill: WHITE };
  const highlighted = { ...plain, fill: ACCENT_COLOR };
  return {
    ...colors,
    surface: colors.gradient[0],
    muted: track,
    border: track,
    text: WHITE,
    textSecondary: withAlpha(WHITE, 0.9),
    onPrimary: colors.gradient[0],
    neutral: { ...plain, fill: withAlpha(WHITE, 0.5) },
    primary: plain,
    success: plain,
    warning: highlighted,
    danger: highlighted,
    levels: { 0: ACCENT_COLOR, 1: ACCENT_COLOR, 2: WHITE, 3: WHITE },
  };
}
