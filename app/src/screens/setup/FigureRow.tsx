import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';

interface Figure {
  label: string;
  /** Undefined while it loads. */
  value: number | string | undefined;
  tone?: Tone;
}

/** A few labelled figures side by side, inside a card. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Row wraps align="flex-start">
      {figures.map(({ label, value, tone }) => (
        <Stack key={label} accessible gap={0} style={styles.figure}>
          <Text variant="figure" tone={tone}>
            {value ?? '–'}
          </Text>
          <Text variant="secondary">{label}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '28%' } });
