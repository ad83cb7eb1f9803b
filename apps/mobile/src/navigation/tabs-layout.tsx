import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../api';
import { CoveredEdges, TabBar } from '../design-system';
import { useCurrentUser } from '../runtime/use-services';
import { getTabNames, TAB_ICONS } from './worker-tabs';

function WorkerTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const tabNames = getTabNames(useCurrentUser().role);
  const unreadMessageCount = useApiQuery('getHome').data?.unreadMessageCount;
  const selectedName = tabNames.find((name) => name === state.routes[state.index]?.name) ?? 'index';
  const items = tabNames.map((name) => ({
    label: t(`tabs.${name}`),
    icon: TAB_ICONS[name],
    isSelected: name === selectedName,
    badgeCount: name === 'messages' ? unreadMessageCount : 0,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar items={items} />;
}

export function TabsLayout(): ReactElement {
  const { role } = useCurrentUser();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CoveredEdges isBottomCovered>{children}</CoveredEdges>}
      tabBar={(props) => <WorkerTabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={role === 'temp'}>
        <Tabs.Screen name="assignments" />
        <Tabs.Screen name="pay" />
        <Tabs.Screen name="benefits" />
      </Tabs.Protected>
    </Tabs>
  );
}
