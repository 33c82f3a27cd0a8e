import { nmPerSecond, placeAfter } from '@/utils/deadReckoning';
import { formatFeet } from '@/utils/format';
import { AHEAD_S, groundAheadOf, samplesWithin, type GroundAhead } from '../../terrain/groundAhead';
import type { TerrainService } from '../../terrain/terrainService';
import type { AlertRule, Flight, Hazard } from '../rule';
import { isCloseOnPurpose, lookAheadS } from '../runwayLeg';

const CAUTION_UNDER_FT = 300;
const WARNING = { underFt: 100, withinS: 30 };
// The survey takes in trees and hangars, so the ground at a field reads higher than its runway.
const PART_OF_THE_FIELD_FT = 100;
const LOWEST_PATTERN_FT = 700;
const LIFTED_OFF_FT = 100;

/** The least altitude expected at each time: a final reaches its runway, and an arrival levels off. */
function expectedAltitude(flight: Flight, altitudeFt: number): (seconds: number) => number {
  const { leg, climbFpm } = flight;
  let climbFps = climbFpm / 60;
  let floorFt = -Infinity;
  if (leg?.name === 'final') {
    const toRunwayFps = ((leg.fieldFt - altitudeFt) * nmPerSecond(flight)) / leg.runwayNm;
    climbFps = Math.max(climbFps, toRunwayFps);
  } else if (leg?.name === 'arrival' && altitudeFt >= leg.fieldFt + LOWEST_PATTERN_FT) {
    floorFt = leg.fieldFt + LOWEST_PATTERN_FT;
  }
  return (seconds) => Math.max(floorFt, altitudeFt + climbFps * seconds);
}

function terrainAhead(flight: Flight, { elevationsFt }: GroundAhead): Hazard[] {
  const { altitudeFtMsl, leg } = flight;
  if (altitudeFtMsl === null) return [];
  const altitudeAfter = expectedAltitude(flight, altitudeFtMsl);
  const untilS = lookAheadS(flight);
  const isClose = isCloseOnPurpose(leg);
  const harmlessFt = Math.max(
    Math.min(altitudeFtMsl, altitudeAfter(untilS)) - CAUTION_UNDER_FT,
    isClose ? leg.fieldFt + PART_OF_THE_FIELD_FT : -Infinity,
  );
  let firstS = Infinity;
  let topFt = -Infinity;
  let isWarning = false;
  for (let index = 0, count = samplesWithin(untilS); index < count; index++) {
    const groundFt = elevationsFt[index];
    if (groundFt === null || groundFt <= harmlessFt) continue;
    const seconds = AHEAD_S[index];
    const clearanceFt = altitudeAfter(seconds) - groundFt;
    if (clearanceFt >= (isClose ? 0 : CAUTION_UNDER_FT)) continue;
    firstS = Math.min(firstS, seconds);
    topFt = Math.max(topFt, groundFt);
    isWarning ||= seconds <= WARNING.withinS && clearanceFt < WARNING.underFt;
  }
  if (firstS === Infinity) return [];

  const where = firstS < 1 ? 'close below' : `in ${Math.floor(firstS)} s`;
  const figures = `${where}, up to ${formatFeet(Math.ceil(topFt / 100) * 100)}`;
  const caution = firstS < 1 ? 'Caution, terrain below' : 'Caution, terrain ahead';
  return [
    {
      id: 'ahead',
      level: isWarning ? 'warning' : 'caution',
      message: isWarning ? `Pull up: terrain ${figures}` : `Terrain ${figures}`,
      spoken: isWarning ? 'Terrain, terrain, pull up' : caution,
      leadsTo: { focus: { place: placeAfter(flight, firstS), withAirplane: true } },
    },
  ];
}

export function terrainRule({ terrain }: { terrain: Pick<TerrainService, 'store'> }): AlertRule {
  // By speed alone, a takeoff roll and the drive to the airport would both count as flight.
  let hasLiftedOff = false;
  return {
    kind: 'terrain',
    switch: {
      setting: 'terrainAlerts',
      title: 'Terrain',
      detail: 'Within 300 ft, in the next minute',
      sample: 'Caution, terrain ahead',
    },
    watches: [terrain.store],
    check({ flight, isAirborne }) {
      const { ahead, aboveGroundFt } = terrain.store.getState();
      hasLiftedOff &&= isAirborne;
      const ground = flight && groundAheadOf(flight, ahead);
      if (!ground) return [];
      hasLiftedOff ||= (aboveGroundFt ?? Infinity) >= LIFTED_OFF_FT;
      return hasLiftedOff ? terrainAhead(flight, ground) : [];
    },
  };
}
