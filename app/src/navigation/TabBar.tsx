import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import type { TabName } from './types';

const TAB_ICONS: Record<TabName, [selected: IconName, unselected: IconName]> = {
  Home: ['home', 'home-outline'],
  College: ['business', 'business-outline'],
  Courses: ['book', 'book-outline'],
  Fees: ['wallet', 'wallet-outline'],
  Dashboards: ['stats-chart', 'stats-chart-outline'],
  Actions: ['flag', 'flag-outline'],
  You: ['person', 'person-outline'],
};

/** A tab grows with its label, so that "Dashboards" fits on a 320-point screen with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { surface, border } = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: surface, borderColor: border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'neutral';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon
              name={TAB_ICONS[route.name as TabName][isSelected ? 0 : 1]}
              size={24}
              tone={tone}
            />
            <Text weight="semibold" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontSize: 11, lineHeight: 15 },
});
