import { TRACK_UP_MIN_KT } from '@/constants/thresholds';
import { FEET_PER_NM, HOUR_MS } from '@/constants/units';
import type { AirportDetails } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { formatWhole } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { spelledOut } from '@/utils/spoken';
import { closedRunways, closureOf, closureWords } from '../../runways/closures';
import { plainEndId } from '../../runways/readClosure';
import {
  encounterWith,
  surveyedRunways,
  type RunwayEncounter,
  type SurveyedRunway,
  type Taxi,
} from '../../runways/taxiing';
import { notamListOf } from '../../weather/airportNotams';
import type { WeatherService } from '../../weather/weatherService';
import type { AlertRule, Hazard } from '../rule';

// Under half the way from a small runway's edge to the taxiway beside it.
const GOOD_FIX_M = 15;
// Any faster, the airplane is taking off or landing, and crossing runways are not called.
const FASTEST_TAXI_KT = 30;
// A runway is called again once the airplane is this far from where it was last called.
const MOVED_ON_FT = 200;
const SIDES: Record<string, string> = { L: 'left', C: 'center', R: 'right' };

interface Watched extends SurveyedRunway {
  field: AirportDetails;
  /** The present visit to it, which is called once however long it takes. */
  visit: { id: number; lastAt: LatLon; landedOn: string | null } | null;
}

const isGood = ({ accuracyM, source }: Position): boolean =>
  source === 'simulator' || (accuracyM !== null && accuracyM <= GOOD_FIX_M);

function describe(encounter: RunwayEncounter, name: string, closure: string): string {
  if (encounter.stage === 'approaching') return `Approaching runway ${name}${closure}`;
  const feet = formatWhole(Math.floor(encounter.remainingFt / 100) * 100);
  return `On runway ${name}${closure}, ${feet} feet remaining`;
}

export function runwayRule({
  weather,
}: {
  weather: Pick<WeatherService, 'notamStore'>;
}): AlertRule {
  let near = { fields: [] as AirportDetails[], runways: [] as Watched[] };
  /** A standing airplane has no track, but points as it last moved. */
  let trackDeg: number | null = null;
  let hasJustLanded = false;
  let visits = 0;

  function meet(watched: Watched, taxi: Taxi): RunwayEncounter | null {
    const { visit } = watched;
    const encounter = encounterWith(watched, taxi);
    if (encounter) {
      const landedOn = hasJustLanded && encounter.stage === 'linedUp' ? encounter.endId : null;
      watched.visit = { ...(visit ?? { id: ++visits, landedOn }), lastAt: taxi };
    } else if (visit && distanceNm(visit.lastAt, taxi) * FEET_PER_NM > MOVED_ON_FT) {
      watched.visit = null;
    }
    return encounter;
  }

  function hazardOf(watched: Watched, encounter: RunwayEncounter, now: number): Hazard {
    const { field, runway, visit } = watched;
    const { notams } = notamListOf(weather.notamStore.getState(), field);
    const closed = closureOf(closedRunways(field.runways, notams, now), runway);
    const closure = closed ? `, ${closureWords(closed.isCertain)}` : '';
    const name = plainEndId(encounter.endId);
    const spokenName = spelledOut(name).replace(/[LCR]$/, (side) => SIDES[side]);
    const isLinedUp = encounter.stage === 'linedUp';
    return {
      id: `${visit?.id} ${isLinedUp ? name : 'ahead'}`,
      level: isLinedUp && closed?.isCertain ? 'warning' : 'caution',
      message: describe(encounter, name, closure),
      spoken: describe(encounter, spokenName, closure),
    };
  }

  return {
    kind: 'runway',
    switch: {
      setting: 'runwayAlerts',
      title: 'Runways',
      detail: 'While you taxi: before a runway, and once lined up',
      sample: 'Approaching runway 1 6 center',
    },
    rearmsAfterMs: HOUR_MS,
    check({ ground, isAirborne, now }) {
      if (isAirborne && !hasJustLanded) {
        hasJustLanded = true;
        near = { fields: [], runways: [] };
      }
      if (!ground || !isGood(ground.fix)) return [];
      const { fix, fields } = ground;
      if (fields !== near.fields) {
        const runways = fields.flatMap((field) =>
          surveyedRunways(field).map((runway) => ({ ...runway, field, visit: null })),
        );
        near = { fields, runways };
      }
      const speedKt = fix.groundSpeedKt ?? 0;
      const isMoving = speedKt >= TRACK_UP_MIN_KT;
      if (isMoving) trackDeg = fix.trackDeg;
      if (trackDeg === null) return [];

      const taxi = { lat: fix.lat, lon: fix.lon, trackDeg, speedKt };
      const isTaxiing = isMoving && speedKt <= FASTEST_TAXI_KT;
      const hazards = near.runways.flatMap((watched) => {
        const encounter = meet(watched, taxi);
        const isCalled =
          encounter?.stage === 'linedUp' ? encounter.endId !== watched.visit?.landedOn : isTaxiing;
        return encounter && isCalled ? hazardOf(watched, encounter, now) : [];
      });
      hasJustLanded = false;
      return hazards;
    },
  };
}
