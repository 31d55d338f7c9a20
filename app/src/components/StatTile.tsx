import { useIsNarrow } from '../hooks/useIsNarrow';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { LayoutContext } from './layoutContext';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface StatTileProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string | number;
  /** Replaces the icon and value, for example with a `ProgressRing`. */
  children?: ReactNode;
  onPress?: () => void;
}

export function StatTile({
  title,
  subtitle,
  icon,
  tone,
  value,
  children,
  onPress,
}: StatTileProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} gap={spacing.sm} style={styles.tile}>
      {children ?? (
        <Row wraps justify="space-between">
          {icon && <IconTile icon={icon} tone={tone} />}
          <Text variant={isNarrow ? 'section' : 'figure'}>{value}</Text>
        </Row>
      )}
      <Stack gap={2}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
    </Card>
  );
}

/** Cards side by side, with equal widths and heights. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <LayoutContext value="tileRow">
      <Row gap={spacing.md} align="stretch">
        {Children.map(children, (child) => child && <Stack fills>{child}</Stack>)}
      </Row>
    </LayoutContext>
  );
}

const styles = StyleSheet.create({ tile: { padding: 14, justifyContent: 'space-between' } });
