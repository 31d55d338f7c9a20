import { Children, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { fontFamilies, type FontWeight, textStyles, type TextVariant } from '../theme/tokens';

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `secondary` and `caption` are `neutral` (grey) unless this says otherwise. */
  tone?: Tone | 'default';
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

function getTextColor(colors: Colors, variant: TextVariant, tone: TextProps['tone']): string {
  const isSecondary = variant === 'secondary' || variant === 'caption';
  const resolvedTone = tone ?? (isSecondary ? 'neutral' : 'default');
  if (resolvedTone === 'default') return colors.text;
  return resolvedTone === 'neutral' ? colors.textSecondary : colors[resolvedTone].text;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const color = getTextColor(useColors(), variant, tone);
  // Inter's tabular forms also widen the hyphen, which would split words such as "e-mail".
  const hasHyphen = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && child.includes('-'),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        !hasHyphen && styles.tabular,
        textStyles[variant],
        { color, textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
