import { SECOND_MS } from '@/constants/units';
import type { Bounds, LonLatRing } from '@/models/geo';
import type { AltitudeLimit, Notam, TfrArea } from '@/models/weather';
import { boundsAround, boundsOverlap } from '@/utils/bounds';
import { nmPerSecond, placeAfter } from '@/utils/deadReckoning';
import { formatDistance } from '@/utils/format';
import { spokenDistance } from '@/utils/spoken';
import { crossingsNm, trackFrame } from '@/utils/trackFrame';
import { formatLimits } from '@/utils/weather/noticeWording';
import { nextAreaSpan } from '@/utils/weather/schedule';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import { AHEAD_S, groundAheadOf, type GroundAhead } from '../../terrain/groundAhead';
import type { TerrainService } from '../../terrain/terrainService';
import type { WeatherService } from '../../weather/weatherService';
import type { AlertRule, Flight, Hazard, Situation } from '../rule';

const LOOK_AHEAD_S = 120;
const STEP_S = 5;
const STEPS_S = Array.from({ length: LOOK_AHEAD_S / STEP_S + 1 }, (_, step) => step * STEP_S);

// How far a flight level may lie from GPS altitude, and the ground from the nearest field's elevation.
const DOUBT_FT = 1000;

interface Needs {
  terrain: Pick<TerrainService, 'store'>;
  weather: Pick<WeatherService, 'tfrStore'>;
}

interface Zone {
  id: string;
  tfr: Notam;
  area: TfrArea;
  ring: LonLatRing;
  bounds: Bounds;
}

interface Entry {
  afterS: number;
  by: 'being there' | 'its edge' | 'its start' | 'height';
}

const zonesOf = (tfr: Notam): Zone[] =>
  (tfr.shape?.features ?? []).flatMap((area, index) => {
    const ring = area.geometry?.coordinates[0];
    return ring ? { id: `${tfr.id} ${index}`, tfr, area, ring, bounds: ringBounds(ring) } : [];
  });

/** Above sea level. Doubt moves a floor down (`outward` is -1) and a ceiling up. */
function limitFt(
  limit: AltitudeLimit | null,
  outward: 1 | -1,
  groundFt: number | null,
  { nearestFieldFt }: Flight,
): number {
  if (!limit || limit.feet === 0) return outward * Infinity;
  if (limit.reference === 'MSL') return limit.feet;
  if (limit.reference === 'FL') return limit.feet + outward * DOUBT_FT;
  if (groundFt !== null) return limit.feet + groundFt;
  return limit.feet + (nearestFieldFt ?? outward * Infinity) + outward * DOUBT_FT;
}

function entryInto(
  zone: Zone,
  flight: Flight,
  ground: GroundAhead | null,
  now: number,
): Entry | null {
  const span = nextAreaSpan(zone.tfr, zone.area, now);
  if (!span) return null;
  const [startS, endS] = [(span.from - now) / SECOND_MS, (span.to - now) / SECOND_MS];
  if (startS > LOOK_AHEAD_S) return null;
  const frame = trackFrame(flight, flight.trackDeg ?? 0);
  const edgesS = crossingsNm(zone.ring, frame).map((nm) => nm / nmPerSecond(flight));

  function isInsideAfter(seconds: number): boolean {
    if (seconds < Math.max(0, startS) || seconds >= endS || seconds > LOOK_AHEAD_S) return false;
    if (edgesS.filter((edgeS) => edgeS > seconds).length % 2 === 0) return false;
    if (flight.altitudeFtMsl === null) return true;
    const altitudeFt = flight.altitudeFtMsl + (flight.climbFpm * seconds) / 60;
    const groundFt = ground?.elevationsFt[AHEAD_S.findIndex((at) => at >= seconds)] ?? null;
    const { floor, ceiling } = zone.area.properties;
    return (
      altitudeFt >= limitFt(floor, -1, groundFt, flight) &&
      altitudeFt <= limitFt(ceiling, 1, groundFt, flight)
    );
  }

  const afterS = [...STEPS_S, ...edgesS, startS].sort((a, b) => a - b).find(isInsideAfter);
  if (afterS === undefined) return null;
  if (afterS === 0) return { afterS, by: 'being there' };
  if (edgesS.length % 2 === 0) return { afterS, by: 'its edge' };
  return { afterS, by: afterS === startS ? 'its start' : 'height' };
}

function hazardOf(zone: Zone, { afterS, by }: Entry, flight: Flight, { unit }: Situation): Hazard {
  const aheadNm = nmPerSecond(flight) * afterS;
  const words = (distance: string): string =>
    ({
      'being there': 'Inside a TFR',
      'its edge': `TFR ahead, ${distance}`,
      'its start': 'TFR about to start here',
      height: flight.climbFpm > 0 ? 'TFR above' : 'TFR below',
    })[by];
  const place = placeAfter(flight, afterS);
  return {
    id: zone.id,
    level: by === 'being there' ? 'warning' : 'caution',
    message: `${words(formatDistance(aheadNm, unit))}. ${formatLimits(zone.area.properties)}`,
    spoken: words(spokenDistance(aheadNm, unit)).replace('TFR', 'T F R'),
    leadsTo: { focus: { place, withAirplane: true }, card: { kind: 'tfr', id: zone.tfr.id } },
  };
}

export function tfrRule({ terrain, weather }: Needs): AlertRule {
  let listed: { tfrs: Notam[]; zones: Zone[] } = { tfrs: [], zones: [] };
  return {
    kind: 'tfr',
    switch: {
      setting: 'tfrAlerts',
      title: 'TFRs',
      detail: 'Two minutes ahead, and inside',
      sample: 'T F R ahead, 4 miles',
    },
    watches: [weather.tfrStore],
    check(situation) {
      const { flight, now } = situation;
      if (!flight) return [];
      const { tfrs } = weather.tfrStore.getState();
      if (tfrs !== listed.tfrs)
        listed = { tfrs, zones: tfrs.filter((tfr) => !isForDronesOnly(tfr)).flatMap(zonesOf) };
      const ground = groundAheadOf(flight, terrain.store.getState().ahead);
      const reach = boundsAround(flight, nmPerSecond(flight) * LOOK_AHEAD_S);
      return listed.zones
        .filter(({ bounds }) => boundsOverlap(bounds, reach))
        .flatMap((zone) => {
          const entry = entryInto(zone, flight, ground, now);
          return entry ? { zone, entry } : [];
        })
        .sort((a, b) => a.entry.afterS - b.entry.afterS)
        .map(({ zone, entry }) => hazardOf(zone, entry, flight, situation));
    },
  };
}
