import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useAccount } from '@/data/hooks/use-session';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  const isOwner = useAccount().user.role === 'owner';
  return (
    <Tabs
      // Back from the entries behind a figure returns to the figure.
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="trips" />
      <Tabs.Screen name="assistant" />
      <Tabs.Screen name="history" />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="reports" />
      </Tabs.Protected>
      <Tabs.Protected guard={!isOwner}>
        <Tabs.Screen name="account" />
      </Tabs.Protected>
    </Tabs>
  );
}
