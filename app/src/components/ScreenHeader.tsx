import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { useColors } from '../theme/ThemeProvider';
import { spacing, TITLE_BAR_HEIGHT } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A longer title, such as a college's name, is set smaller so that two lines fit. */
const MAX_FULL_SIZE_TITLE_LENGTH = 22;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** A `TermPicker` or `Dropdown`: beside the title, or below it on a narrow screen. */
  picker?: ReactNode;
  /** Icon buttons or an `OverflowMenu`. */
  actions?: ReactNode;
  /** Stays below the title: a search field, filter chips, a dropdown. */
  toolbar?: ReactNode;
  /** `UnderlineTabs`. */
  tabs?: ReactNode;
}

export function useIsTabScreen(): boolean {
  return use(NavigationContext)?.getState().type === 'tab';
}

/** A tab's header has a large title; a pushed screen's has a back button. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  picker,
  actions,
  toolbar,
  tabs,
}: ScreenHeaderProps): ReactElement {
  const navigation = use(NavigationContext);
  const isTabScreen = useIsTabScreen();
  const hasBackButton = use(NavigationRouteContext) !== undefined && !isTabScreen && !leading;
  // A title of one word cannot wrap, so the actions give way to it.
  const isSingleWord = !subtitle && !title.includes(' ');
  const isNarrow = useIsNarrow();
  const maxTitleLineCount = isNarrow ? 3 : 2;
  const barPicker = isNarrow ? null : picker;
  const toolbarPicker = isNarrow ? picker : null;
  const { top } = useSafeAreaInsets();
  const { surface } = useColors();
  return (
    <View style={{ paddingTop: top, backgroundColor: surface }}>
      <Row gap={leading ? spacing.md : 0} style={[styles.bar, hasBackButton && styles.withBack]}>
        {leading}
        {hasBackButton && (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation?.goBack()} />
        )}
        <Stack fills={!isSingleWord} gap={0} style={isSingleWord && styles.wholeTitle}>
          <Text
            role="heading"
            variant={hasBackButton || leading ? 'section' : 'title'}
            numberOfLines={isSingleWord ? 1 : maxTitleLineCount}
            style={title.length > MAX_FULL_SIZE_TITLE_LENGTH && subtitle ? styles.longTitle : null}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {barPicker || actions ? (
          <Row gap={spacing.xs} style={styles.actions}>
            {barPicker}
            {actions}
          </Row>
        ) : null}
      </Row>
      {toolbarPicker || toolbar ? (
        <Stack
          gap={toolbarPicker ? 0 : spacing.xs}
          style={[styles.toolbar, !tabs && styles.lastToolbar]}
        >
          {toolbarPicker}
          {toolbar}
        </Stack>
      ) : null}
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TITLE_BAR_HEIGHT,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  withBack: { paddingLeft: spacing.xs },
  longTitle: { fontSize: 16, lineHeight: 20 },
  wholeTitle: { flexGrow: 1, maxWidth: '65%' },
  actions: { flexShrink: 1, maxWidth: '55%', marginLeft: 'auto', paddingLeft: spacing.xs },
  toolbar: { paddingHorizontal: spacing.lg },
  lastToolbar: { paddingBottom: spacing.sm },
});
