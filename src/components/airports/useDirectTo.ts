import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { Airport } from '@/models/airports';
import { pointOfAirport } from '@/services/airports/airportWords';

/** Draws the course to a field, and shows it on the map with the airplane. */
export function useDirectTo(): (airport: Airport) => void {
  const { activePoint, map } = useServices();
  const { showMap } = useNavigator();
  return (airport) => {
    activePoint.set(pointOfAirport(airport));
    map.closeCard();
    map.setDrawing(false);
    map.focusOn({ place: airport, withAirplane: true, closeUp: true });
    showMap();
  };
}
