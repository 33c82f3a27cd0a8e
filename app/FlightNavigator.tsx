import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MovingMap } from '@/components/map/MovingMap';
import { PlatesView } from '@/components/plates/PlatesView';
import type { FlightTabs } from '@/models/routes';
import { ScreenGuard } from './ScreenFrame';

const Tabs = createBottomTabNavigator<FlightTabs>();

/** Map and Plates stay mounted, each as it was left. Their own floating bars switch between them. */
export function FlightNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={() => null}
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
    >
      <Tabs.Screen name="Map" component={MovingMap} />
      <Tabs.Screen name="Plates" component={PlatesView} />
    </Tabs.Navigator>
  );
}
