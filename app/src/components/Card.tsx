import { Box } from '@gluestack-ui/themed';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PaletteProvider, useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { LayoutContext } from './layoutContext';
import { Touchable } from './Touchable';

interface HeroCardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the card's text for screen readers when it has `onPress`. */
  accessibilityLabel?: string;
}

interface CardProps extends HeroCardProps {
  gap?: number;
  /** For something that has no data yet. */
  isDashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  gap = spacing.md,
  isDashed,
  style,
}: CardProps): ReactElement {
  const colors = useColors();
  const stretchStyle = use(LayoutContext) === 'tileRow' && styles.stretched;
  const card = (
    <Box
      variant="card"
      style={[
        { gap, backgroundColor: colors.surface, borderColor: colors.border },
        isDashed && styles.dashed,
        stretchStyle,
        style,
      ]}
    >
      <LayoutContext value="default">{children}</LayoutContext>
    </Box>
  );
  if (!onPress) return card;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={stretchStyle}>
      {card}
    </Touchable>
  );
}

/** Text, badges, buttons, bars and charts inside it take the hero palette by themselves. */
export function HeroCard({ children, onPress, accessibilityLabel }: HeroCardProps): ReactElement {
  const { gradient } = useColors();
  const card = (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <PaletteProvider palette="hero">{children}</PaletteProvider>
    </LinearGradient>
  );
  if (!onPress) return card;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dashed: { borderStyle: 'dashed' },
  stretched: { flexGrow: 1 },
  hero: { padding: 18, gap: spacing.md, borderRadius: radii.hero },
});
