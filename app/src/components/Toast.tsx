import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { radii, spacing, TITLE_BAR_HEIGHT } from '../theme/tokens';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface ToastContent {
  message: string;
  tone: Tone;
}

/** Below the title bar, clear of the back button, the keyboard and a footer. */
export function Toast({ message, tone }: ToastContent): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { top: top + TITLE_BAR_HEIGHT + spacing.xs }]}>
      <Row gap={10} style={[styles.toast, { backgroundColor: colors.text }]}>
        <Icon name={TONE_ICONS[tone]} color={colors[tone].fill} />
        <Text weight="semibold" style={[styles.message, { color: colors.surface }]}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: { paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radii.button },
  message: { flex: 1 },
});
