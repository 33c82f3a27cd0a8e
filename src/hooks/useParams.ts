import { useRoute, type RouteProp } from '@react-navigation/native';
import type { FlightTabs, Pages } from '@/models/routes';

type Screens = Pages & FlightTabs;

/** What the screen that this is in was opened with. */
export function useParams<Name extends keyof Screens>(): Screens[Name] {
  return useRoute<RouteProp<Screens>>().params as Screens[Name];
}
