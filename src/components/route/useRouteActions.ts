import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { NamedPlace, Route } from '@/models/flightRoute';
import { cheapestIndex } from '@/services/route/edits';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import { errorMessage } from '@/utils/errorMessage';

interface RouteActions {
  /** Goes to the map, which shows all of it unless the airplane is flying. */
  fly(route: Route, message?: string): void;
  flyThrough(places: NamedPlace[]): void;
  /** With no route, it starts one from the airplane, which keeps any active point. */
  add(place: NamedPlace): void;
  showWhole(route: Route): void;
}

export function useRouteActions(): RouteActions {
  const { activePoint, map, motion, route, routeReader, toasts } = useServices();
  const { showMap } = useNavigator();

  function showWhole({ points }: Route): void {
    map.closeCard();
    map.focusOn(points.length > 1 ? { bounds: boundsOfPlaces(points) } : { place: points[0] });
    showMap();
  }

  function fly(planned: Route, message?: string): void {
    route.fly(planned, message);
    if (motion.store.getState().phase === 'parked') return showWhole(planned);
    map.closeCard();
    map.setFollowing(true);
    showMap();
  }

  const withRouteOf = (places: NamedPlace[], act: (made: Route) => void): void =>
    void routeReader
      .fromPlaces(places)
      .then(act, (error: unknown) => toasts.show({ message: errorMessage(error) }));

  return {
    fly,
    showWhole,
    flyThrough: (places) => withRouteOf(places, fly),
    add(place) {
      if (route.store.getState().route)
        return withRouteOf([place], ({ points }) => route.insert(points[0]));
      const { point, origin } = activePoint.store.getState();
      const places = point
        ? [{ ...point, name: point.waypoint?.ident ?? point.label }, place]
        : [place];
      const isOnTheWay = point && origin && cheapestIndex([origin, point], place) === 1;
      withRouteOf(isOnTheWay ? places.reverse() : places, route.flyFromHere);
    },
  };
}
