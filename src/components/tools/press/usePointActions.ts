import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { placeOf, type PressedPoint } from '@/services/press/pressSession';
import type { TileAction } from '../../common/ActionTiles';

/** What can be done with a pressed point, the most useful first. */
export function usePointActions(point: PressedPoint, onDone: () => void): TileAction[] {
  const { activePoint, ownship } = useServices();
  const { openPage, showPlates } = useNavigator();
  const { waypoint } = point;
  const { lat, lon } = placeOf(point);
  const hasPosition = useStore(ownship.store, ({ position }) => position !== null);
  const isActive = useStore(
    activePoint.store,
    (active) => active.point?.lat === lat && active.point.lon === lon,
  );

  const setActive: TileAction = {
    label: isActive ? 'Restart course' : 'Set as Active',
    icon: 'navigate',
    onPress() {
      activePoint.set({
        lat,
        lon,
        label: waypoint?.ident ?? point.label,
        waypoint: waypoint && { kind: waypoint.kind, ident: waypoint.ident },
      });
      onDone();
    },
  };
  const trackFromHere: TileAction = {
    label: 'Track from here',
    icon: 'locate',
    onPress() {
      ownship.place({ lat, lon });
      onDone();
    },
  };
  const pagesOf = (airportIdent: string): TileAction[] => [
    {
      label: 'Info',
      icon: 'information-circle',
      onPress: () => openPage('AirportInfo', { airportIdent }),
    },
    {
      label: 'Plates',
      icon: 'document-text',
      onPress: () => showPlates({ airportIdent, open: 'list' }),
    },
  ];
  const pages = waypoint?.kind === 'airport' ? pagesOf(waypoint.ident) : [];

  return hasPosition ? [setActive, ...pages, trackFromHere] : [trackFromHere, setActive, ...pages];
}
