import { createStore } from 'zustand/vanilla';
import { createRouteService } from '@/services/route/routeService';
import { routeText } from '@/services/route/routeText';
import { createWayAhead } from '@/services/route/wayAhead';
import { destination, distanceNm, initialBearing } from '@/utils/geodesy';
import { deviceRig } from './deviceRig';

/** A point so many miles east and north of a base. Names with a K are airports. */
export function pointAt(
  word: string,
  eastNm: number,
  northNm: number,
  base = { lat: 40, lon: -93 },
) {
  const place = destination(destination(base, 0, northNm), 90, eastNm);
  const kind = word.startsWith('K') ? 'airport' : 'fix';
  return { ...place, word, label: word, waypoint: { kind, ident: word } };
}

export const routeOf = (...points) => ({ text: routeText(points), points, databaseId: null });

/** The route service on the real active point and autopilot, in an airplane that the test flies. */
export function routeRig(options = {}) {
  const rig = deviceRig(options);
  const motion = { store: createStore(() => ({ phase: 'parked', since: null })) };
  const route = createRouteService({ ...rig, motion });
  const wayAhead = createWayAhead({ ...rig, motion, route });
  const nextName = () => rig.activePoint.store.getState().point?.label ?? null;
  /** Each point that has been active, in order. */
  const flownTo = [];
  rig.activePoint.store.subscribe(() => nextName() === flownTo.at(-1) || flownTo.push(nextName()));

  function report({ lat, lon }, groundSpeedKt, trackDeg, altitudeFt = 3000) {
    motion.store.setState({ phase: groundSpeedKt ? 'airborne' : 'parked' });
    const reading = { altitudeFt, altitudeDatum: 'msl', accuracyM: 5, at: rig.clock.now() };
    rig.ownship.report('internal', { lat, lon, groundSpeedKt, trackDeg, ...reading });
  }

  /** Straight from each place to the next, at 120 kt with a fix each tenth of a mile. */
  function flyThrough(...places) {
    for (const [index, to] of places.slice(1).entries()) {
      let here = places[index];
      while (distanceNm(here, to) > 0.05) {
        const track = initialBearing(here, to);
        report((here = destination(here, track, 0.1)), 120, track);
      }
    }
  }

  const park = (place) => report(place, 0, null);
  return { ...rig, motion, route, wayAhead, nextName, flownTo, report, park, flyThrough };
}
