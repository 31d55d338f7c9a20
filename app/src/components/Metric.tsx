import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { Row } from './Stack';
import { Text } from './Text';

interface MetricProps {
  label?: string;
  value: string;
  /** Follows the value in small text: "of 3". */
  suffix?: string;
  tone?: Tone;
  /** Usually a `Badge`. */
  trailing?: ReactNode;
}

export function Metric({ label, value, suffix, tone, trailing }: MetricProps): ReactElement {
  return (
    <Row wraps justify="space-between">
      <View style={styles.figure}>
        {label ? <Text variant="secondary">{label}</Text> : null}
        <Row wraps align="baseline" gap={0} style={styles.valueRow}>
          <Text variant="metric" tone={tone}>
            {value}
          </Text>
          {suffix ? <Text variant="secondary">{suffix}</Text> : null}
        </Row>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 }, valueRow: { columnGap: 6 } });
