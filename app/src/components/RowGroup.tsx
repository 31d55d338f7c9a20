import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { LayoutContext } from './layoutContext';

interface RowGroupProps {
  children: ReactNode;
  /** False where this group continues another one, as the rows of a virtualized list do. */
  isFirst?: boolean;
  isLast?: boolean;
}

/** Rows drawn as one card, with dividers between them. */
export function RowGroup({ children, isFirst = true, isLast = true }: RowGroupProps): ReactElement {
  const { surface, border } = useColors();
  return (
    <View
      style={[
        styles.group,
        isFirst && styles.top,
        isLast && styles.bottom,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      <View style={isFirst && styles.clippedDivider}>
        <LayoutContext value="rowGroup">{children}</LayoutContext>
      </View>
    </View>
  );
}

/** Gives its content the padding and divider of a row when it is inside a `RowGroup`. */
export function RowFrame({ children }: { children: ReactNode }): ReactElement {
  const { border } = useColors();
  const isInGroup = use(LayoutContext) === 'rowGroup';
  return (
    <View style={isInGroup && [styles.row, { borderColor: border }]}>
      <LayoutContext value="default">{children}</LayoutContext>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  group: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  // Every row draws the divider above it. Clipping the first one lets any row render nothing.
  clippedDivider: { marginTop: -1 },
  row: { marginHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
  divider: { height: 1 },
});
