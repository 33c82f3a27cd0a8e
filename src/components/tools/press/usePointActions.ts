import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { namedPlaceOf, placeOf, type PressedPoint } from '@/services/press/pressSession';
import type { TileAction } from '../../common/ActionTiles';
import { useRouteActions } from '../../route/useRouteActions';

interface PointActions {
  /** The main one first. */
  atRest: TileAction[];
  /** Behind a drag up. */
  more: TileAction[];
}

/** What can be done with a pressed point. */
export function usePointActions(point: PressedPoint, onDone: () => void): PointActions {
  const { activePoint, ownship } = useServices();
  const { openPage, showPlates } = useNavigator();
  const { add } = useRouteActions();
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
  const addToRoute: TileAction = {
    label: 'Add to route',
    icon: 'add-circle',
    onPress() {
      add(namedPlaceOf(point));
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
  const others = isActive ? pages : [addToRoute, ...pages];

  if (!hasPosition) {
    return { atRest: [trackFromHere, setActive, ...pages], more: isActive ? [] : [addToRoute] };
  }
  return pages.length > 0
    ? { atRest: [setActive, ...others], more: [trackFromHere] }
    : { atRest: [setActive, ...others, trackFromHere], more: [] };
}
