import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { PanelCoverContext, usePanelLayout } from './usePanelLayout';
import { useServices } from './useServices';

/** Whether the map stands beside Plates when that is the chosen tab. A page's panel takes its room. */
export function useMapBesidePlates(): boolean {
  const wanted = useStore(useServices().plates.arrangement, ({ besideMap }) => besideMap);
  const panelCover = useContext(PanelCoverContext);
  return usePanelLayout().form === 'large' && wanted && panelCover === 0;
}

/** For the Map or Plates tab that calls it: both stay mounted, but only one on show draws. */
export function useFlightView(): { onShow: boolean; sideBySide: boolean } {
  const { name } = useRoute();
  const chosenTab = useNavigationState(({ routes, index }) => routes[index].name);
  const isUncovered = useIsFocused();
  const isLarge = usePanelLayout().form === 'large';
  const sideBySide = useMapBesidePlates() && chosenTab === 'Plates';
  return { onShow: isLarge ? sideBySide || chosenTab === name : isUncovered, sideBySide };
}
