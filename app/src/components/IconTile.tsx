import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconName;
  /** A short code instead of the icon: "CO1", "3". */
  text?: string;
  tone?: Tone;
  /** Solid brand colour, for the current step. */
  isFilled?: boolean;
  size?: number;
}

export function IconTile({
  icon,
  text,
  tone = 'primary',
  isFilled,
  size = 40,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const color = isFilled ? colors.onPrimary : colors[tone].text;
  const backgroundColor = isFilled ? colors.primary.fill : colors[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { minWidth: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text variant="label" weight="bold" numberOfLines={1} style={{ color }}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
});
