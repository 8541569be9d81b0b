import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from './TabBar';

export function TabLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: true, freezeOnBlur: true }}
    />
  );
}
