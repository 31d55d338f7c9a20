import { Box } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  /** For a destructive step, names what will be lost. */
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button, for a message that needs no choice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const colors = useColors();
  return (
    <ModalLayer onRequestClose={() => onAnswer(false)}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Box
          role="alertdialog"
          variant="dialog"
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <Text variant="section" role="heading">
            {title}
          </Text>
          <ScrollView style={styles.message}>
            <Text tone="neutral">{message}</Text>
          </ScrollView>
          <Stack gap={spacing.sm}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
            )}
          </Stack>
        </Box>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '85%', gap: spacing.sm },
  message: { flexGrow: 0, marginBottom: spacing.md },
});
