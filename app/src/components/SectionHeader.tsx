import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** A pill: filled when it has an icon ("Add"), grey when it has none ("View all"). */
  action?: ButtonProps;
}

export function SectionHeader({ title, subtitle, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={action ? styles.withAction : styles.plain}>
      <Stack fills gap={2}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      {action && <Button isPill variant={action.icon ? 'primary' : 'secondary'} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: spacing.sm },
  withAction: { marginBottom: -spacing.xs },
});
