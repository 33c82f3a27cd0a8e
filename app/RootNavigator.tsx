import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Dimmer } from '@/components/common/Dimmer';
import { SetupFlow } from '@/components/setup/SetupFlow';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import type { FlightTabs } from '@/models/routes';
import { FlightNavigator } from './FlightNavigator';
import { PAGES } from './pages';
import { PanelStack } from './PanelStack';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator();

const AFTER_SETUP: InitialState = {
  routes: [{ name: 'Flight' }, { name: 'Downloads', params: { intent: 'firstRun' } }],
};

export function RootNavigator(): ReactNode {
  const { colors, isNight } = useTheme();
  const { isTablet } = usePanelLayout();
  const lastTab = useRef<keyof FlightTabs>('Map');
  const needsSetup = useSetting('noticeAcceptedAt') === null;
  const [isFirstRun] = useState(needsSetup);
  const theme = useMemo(() => {
    const base = isNight ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.page } };
  }, [colors, isNight]);

  if (needsSetup) return <SetupFlow />;
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={isFirstRun ? AFTER_SETUP : undefined}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere would go back, even one meant to pan the coverage map.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={({ state, descriptors, children }) =>
          isTablet ? (
            <PanelStack
              screens={state.routes.map(({ key }) => ({ key, content: descriptors[key].render() }))}
            />
          ) : (
            <>{children}</>
          )
        }
      >
        <Stack.Screen name="Flight">{() => <FlightNavigator lastTab={lastTab} />}</Stack.Screen>
        <Stack.Group screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}>
          {Object.entries(PAGES).map(([name, load]) => (
            <Stack.Screen key={name} name={name} getComponent={load} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <Dimmer />
    </NavigationContainer>
  );
}
