import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/**
 * A press is cancelled when the finger moves outside the measured frame, which can lag behind a
 * transform that the UI thread drives (react-native#44768). This exceeds the width of any grid.
 */
const PRESS_RETENTION_OFFSET = { left: 100_000, right: 100_000 };

interface FixedCellProps {
  width: number;
  scrollX: Animated.Value;
  backgroundColor: string;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** The first cell of a row. It is moved against the horizontal scroll on the UI thread. */
export function FixedCell(props: FixedCellProps): ReactElement {
  const { width, scrollX, backgroundColor, accessibilityLabel, onPress, children } = props;
  const borderColor = useColors().border;
  return (
    <Animated.View
      style={[
        styles.cell,
        { width, backgroundColor, borderColor, transform: [{ translateX: scrollX }] },
      ]}
    >
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={styles.content}
      >
        {children}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { zIndex: 1, borderRightWidth: 1 },
  content: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
