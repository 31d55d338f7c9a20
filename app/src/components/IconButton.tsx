import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** A round button in the brand colour. */
  isFilled?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isFilled,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.primary.fill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={23} tone={tone} color={isFilled ? colors.onPrimary : undefined} />
      {badgeCount > 0 && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.destructive, borderColor: colors.surface },
          ]}
        >
          <Text
            variant="caption"
            weight="bold"
            allowFontScaling={false}
            style={[styles.badgeText, { color: colors.onPrimary }]}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    alignItems: 'center',
  },
  badgeText: { fontSize: 11 },
});
