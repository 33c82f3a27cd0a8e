import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { FlightTabs, Pages } from '@/models/routes';
import { useServices } from './useServices';

export interface Navigator {
  /** From a page it opens on top. From the map or a plate it takes the place of any open pages. */
  openPage<Name extends keyof Pages>(name: Name, params?: Pages[Name]): void;
  back(): void;
  /** Closes every page. */
  showMap(): void;
  /** With no airport, Plates is as it was left. */
  showPlates(wanted?: { airportIdent: string; open: 'list' | 'diagram' }): void;
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  const { plates } = useServices();
  return useMemo(() => {
    const showTab = (screen: keyof FlightTabs): void =>
      navigation.dispatch(StackActions.popTo('Flight', { screen }));
    return {
      openPage(name, params) {
        // Only the map and the plates have a parent. On a tablet they stay in reach beside a page.
        const stack = navigation.getParent();
        if (stack?.getState().index) stack.dispatch(StackActions.popToTop());
        navigation.dispatch(CommonActions.navigate(name, params));
      },
      back: () => navigation.goBack(),
      showMap: () => showTab('Map'),
      showPlates(wanted) {
        if (wanted)
          plates.showList({ airport: wanted.airportIdent, openDiagram: wanted.open === 'diagram' });
        else plates.enter();
        showTab('Plates');
      },
    };
  }, [navigation, plates]);
}
