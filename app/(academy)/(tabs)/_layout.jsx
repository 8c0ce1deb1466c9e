// The five tabs.
import { Tabs } from 'expo-router/js-tabs';
import { BottomTabs, TAB_ICONS } from '@/components/common/BottomTabs.jsx';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <BottomTabs {...bar} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
