import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode, RefObject } from 'react';
import { MapPart } from '@/components/common/MapPart';
import { MovingMap } from '@/components/map/MovingMap';
import { Notepad } from '@/components/notepad/Notepad';
import { PlatesView } from '@/components/plates/PlatesView';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import type { FlightTabs } from '@/models/routes';
import { FlightPanes } from './FlightPanes';
import { ScreenGuard } from './ScreenFrame';

const Tabs = createBottomTabNavigator<FlightTabs>();

interface FlightNavigatorProps {
  /** Kept above the navigator, which is mounted anew when a window is resized into a tablet's. */
  lastTab: RefObject<keyof FlightTabs>;
}

/** Map and Plates stay mounted, each as it was left. Their own floating bars switch between them. */
export function FlightNavigator({ lastTab }: FlightNavigatorProps): ReactNode {
  const { isTablet } = usePanelLayout();
  return (
    <>
      <Tabs.Navigator
        initialRouteName={lastTab.current}
        screenListeners={({ route }) => ({ focus: () => (lastTab.current = route.name) })}
        tabBar={() => null}
        detachInactiveScreens={false}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
        layout={({ state: { routes, index }, descriptors, children }) => {
          if (!isTablet) return <>{children}</>;
          const [map, plates] = routes.map(({ key }) => descriptors[key].render());
          return (
            <FlightPanes map={map} plates={plates} platesChosen={routes[index].name === 'Plates'} />
          );
        }}
      >
        <Tabs.Screen name="Map" component={MovingMap} />
        <Tabs.Screen name="Plates" component={PlatesView} />
      </Tabs.Navigator>
      <MapPart name="Notepad">
        <Notepad />
      </MapPart>
    </>
  );
}
