import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { PaletteProvider, useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { InputScrollView, ReportFocusContext } from './InputScrollView';
import { LayoutContext } from './layoutContext';
import { ModalLayer } from './ModalLayer';
import { OverlayHost } from './OverlayProvider';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 220;

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** False gives a full-height sheet for `children` that scroll by themselves. */
  isScrollable?: boolean;
}

function useSlideIn(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);
  return offset;
}

function SheetContent({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isScrollable = true,
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const translateY = useSlideIn();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: top + spacing.lg }]}
    >
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View
        style={[
          styles.sheet,
          !isScrollable && styles.fill,
          { backgroundColor: colors.surface, paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.border }]} />
        <Row style={[styles.header, Boolean(subtitle) && styles.headerWithSubtitle]}>
          <Stack fills gap={2}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </Stack>
          <IconButton icon="close" tone="neutral" label="Close" onPress={onClose} />
        </Row>
        {isScrollable ? (
          <InputScrollView contentContainerStyle={styles.body}>{children}</InputScrollView>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
      <OverlayHost />
    </KeyboardAvoidingView>
  );
}

/** Open for as long as it is mounted. The sheet that opened last is on top. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <ModalLayer onRequestClose={props.onClose}>
      <PaletteProvider palette="surface">
        <LayoutContext value="default">
          <ReportFocusContext value={null}>
            <SheetContent {...props} />
          </ReportFocusContext>
        </LayoutContext>
      </PaletteProvider>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginTop: spacing.sm },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  headerWithSubtitle: { paddingBottom: spacing.md },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
