import { CODE_LENGTH } from '@sopan/domain/signIn/contract';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/Text';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One real input lies over the boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ value, onChange, isInvalid }: CodeInputProps): ReactElement {
  const colors = useColors();
  const idleColor = isInvalid ? colors.danger.fill : colors.border;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: colors.background,
                borderColor: index === value.length ? colors.primary.text : idleColor,
              },
            ]}
          >
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
