import type { ReactElement, ReactNode } from 'react';

import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

interface ChartCardProps {
  /** States the chart's finding: "CO3 needs attention". */
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** A link below the chart. */
  action?: ButtonProps;
  children: ReactNode;
}

export function ChartCard({
  title,
  subtitle,
  trailing,
  action,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        <Stack fills gap={2}>
          <Text variant="rowTitle" weight="bold" role="heading">
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Stack>
        {trailing}
      </Row>
      {children}
      {action && (
        <Stack style={{ marginVertical: -spacing.sm }}>
          <Button variant="link" {...action} />
        </Stack>
      )}
    </Card>
  );
}
