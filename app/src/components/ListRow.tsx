import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import type { Tone } from '../theme/colors';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowFrame } from './RowGroup';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Of the icon tile. */
  tone?: Tone;
  /** Instead of `icon`: an `Avatar`, or an `IconTile` with text. */
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** A button or menu on a row with `onPress`. Screen readers cannot reach one in `trailing`. */
  control?: ReactNode;
  /** Below the subtitle: badges or a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  /** By default, a row with `onPress` and nothing else at its end has one. */
  hasChevron?: boolean;
  /** Makes the row a checkbox, with a check mark at its end. */
  isChecked?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  control,
  children,
  onPress,
  isChecked,
  hasChevron = Boolean(onPress) && !trailing && !control && isChecked === undefined,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  // With a figure or badge at its end, a narrow row has no room for decoration.
  const isCrowded = useIsNarrow() && Boolean(value || trailing);
  const content = (
    <Row gap={spacing.md} style={styles.row}>
      {leading ?? (icon && !isCrowded && <IconTile icon={icon} tone={tone} />)}
      <Row fills wraps={isCrowded} gap={spacing.md} style={styles.body}>
        <Stack fills={!isCrowded} gap={2} style={isCrowded && styles.crowdedText}>
          <Text variant="rowTitle">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children ? (
            <Stack gap={spacing.sm} style={styles.details}>
              {children}
            </Stack>
          ) : null}
        </Stack>
        {value ? (
          <Text variant="rowTitle" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </Row>
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={isChecked ? 'primary' : 'neutral'}
        />
      )}
      {hasChevron && !isCrowded && <Icon name="chevron-forward" size={18} tone="neutral" />}
    </Row>
  );
  const makePressable = (row: ReactElement): ReactElement =>
    !onPress ? (
      row
    ) : (
      <Touchable
        onPress={onPress}
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        aria-label={accessibilityLabel}
      >
        {row}
      </Touchable>
    );
  if (!control) return makePressable(<RowFrame>{content}</RowFrame>);
  return (
    <RowFrame>
      <Row>
        <Stack fills>{makePressable(content)}</Stack>
        {control}
      </Row>
    </RowFrame>
  );
}

interface KeyValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function KeyValueRow({ label, value, tone }: KeyValueRowProps): ReactElement {
  return (
    <RowFrame>
      <Row accessible gap={spacing.lg} align="flex-start" justify="space-between">
        <Text tone="neutral" style={styles.label}>
          {label}
        </Text>
        <Text weight="semibold" tone={tone} align="right" style={styles.keyedValue}>
          {value}
        </Text>
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
  body: { rowGap: spacing.xs },
  // The figure or badge moves below the text rather than squeezing it under this width.
  crowdedText: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  details: { marginTop: spacing.xs },
  value: { maxWidth: '45%' },
  label: { maxWidth: '60%' },
  keyedValue: { flex: 1 },
});
