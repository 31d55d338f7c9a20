import { createContext, type ReactElement, type ReactNode, type Ref, use } from 'react';
import {
  KeyboardAvoidingView,
  type ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { InputScrollView } from './InputScrollView';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps, useIsTabScreen } from './ScreenHeader';

const ContentInsetContext = createContext(0);

/** The margins of a screen's scrolling content, clear of the home bar. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl + use(ContentInsetContext),
  };
}

interface ScrollBodyProps {
  children?: ReactNode;
  /** Pull to refresh renews the reads by itself; this is for other work. */
  onRefresh?: () => void;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollBody({ children, onRefresh, scrollRef }: ScrollBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const padding = useContentPadding();
  return (
    <InputScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      contentContainerStyle={[padding, styles.content]}
    >
      {children}
    </InputScrollView>
  );
}

export interface ScreenProps extends ScreenHeaderProps, ScrollBodyProps {
  /** Replaces the offline banner. */
  banner?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves: a `List`, a `ScrollBody` or a grid. */
  isScrollable?: boolean;
  /** White instead of grey, for forms. */
  isSurface?: boolean;
}

export function Screen({
  children,
  banner = <OfflineBanner />,
  footer,
  isScrollable = true,
  isSurface,
  onRefresh,
  scrollRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const colors = useColors();
  const homeBarHeight = useBottomInset();
  const bottomInset = useIsTabScreen() ? 0 : homeBarHeight;
  const backgroundColor = isSurface ? colors.surface : colors.background;
  return (
    // Android is edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <ScreenHeader {...headerProps} />
      {banner}
      <ContentInsetContext value={footer ? 0 : bottomInset}>
        {isScrollable ? (
          <ScrollBody onRefresh={onRefresh} scrollRef={scrollRef}>
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </ContentInsetContext>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: Math.max(bottomInset, spacing.md),
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
