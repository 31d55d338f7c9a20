import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'secondary' | 'danger' | 'dangerTinted' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Compact and as wide as its label. A `link` always is. */
  isPill?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous without its surroundings, such as "Add". */
  accessibilityLabel?: string;
}

function getVariantColors(colors: Colors, variant: ButtonVariant): [string | undefined, string] {
  const pairs: Record<ButtonVariant, [background: string | undefined, text: string]> = {
    primary: [colors.primary.fill, colors.onPrimary],
    tinted: [colors.primary.tint, colors.primary.text],
    secondary: [colors.neutral.tint, colors.text],
    danger: [colors.destructive, colors.onPrimary],
    dangerTinted: [colors.danger.tint, colors.danger.text],
    link: [undefined, colors.primary.text],
  };
  return pairs[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isPill,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const [backgroundColor, color] = getVariantColors(useColors(), variant);
  const isCompact = isPill || variant === 'link';
  const iconSize = isCompact ? 16 : 19;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      style={[isCompact && styles.compactTarget, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.face,
          isCompact ? styles.pill : styles.block,
          variant === 'link' && styles.link,
          { backgroundColor },
        ]}
      >
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          icon && <Icon name={icon} size={iconSize} color={color} />
        )}
        <Text
          variant={isCompact ? 'label' : 'rowTitle'}
          align="center"
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compactTarget: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-start',
    maxWidth: '100%',
  },
  disabled: { opacity: 0.45 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    maxWidth: '100%',
  },
  block: {
    minHeight: 52,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  pill: { minHeight: 36, gap: 6, paddingVertical: spacing.xs, borderRadius: radii.hero },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
