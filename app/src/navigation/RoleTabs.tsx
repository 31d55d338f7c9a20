import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Role } from '@sopan/domain/people/types';
import type { ReactElement } from 'react';

import { useSession } from '../hooks/useSession';
import { isInAudience, useFeatures } from './feature';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';
import type { TabName, TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  admin: ['Home', 'College', 'Dashboards', 'Actions', 'You'],
  faculty: ['Home', 'Courses', 'Dashboards', 'Actions', 'You'],
  student: ['Home', 'Courses', 'Dashboards', 'Actions', 'You'],
  parent: ['Home', 'Fees', 'Dashboards', 'Actions', 'You'],
};

export function RoleTabs(): ReactElement {
  const session = useSession();
  const features = useFeatures();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenBoundary audience={{}}>{children}</ScreenBoundary>}
    >
      {TAB_NAMES_BY_ROLE[session.role].map((tabName) => {
        const tab = features
          .map((feature) => feature.tabs?.[tabName])
          .find((candidate) => candidate && isInAudience(session, candidate));
        return tab && <Tabs.Screen key={tabName} name={tabName} component={tab.component} />;
      })}
    </Tabs.Navigator>
  );
}
