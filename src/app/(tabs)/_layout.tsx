import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '../../components/shell/TabBar';
import { useAlertNotifications } from '../../hooks/alerts/useAlertNotifications';

export default function TabLayout(): ReactElement {
  useAlertNotifications();
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
