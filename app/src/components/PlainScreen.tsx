import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { InputScrollView } from './InputScrollView';

/** A screen without a header, for what comes before the tabs. */
export function PlainScreen({ children }: { children?: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { surface } = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: top, backgroundColor: surface }}
    >
      <InputScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
      >
        {children}
      </InputScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: 40 },
});
