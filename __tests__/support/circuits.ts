import type { LatLon } from '@/models/geo';
import { fixAt } from './fakePorts';
import { between, travel } from './sphere';

const THREE_DEGREES_FT_PER_NM = 318;

interface Stretch {
  seconds: number;
  kt: number;
  turnDeg?: number;
  climbFt?: number;
}

function flown(from: LatLon, trackDeg: number, altitudeFt: number, stretches: Stretch[]) {
  let place = from;
  return stretches.flatMap(({ seconds, kt, turnDeg = 0, climbFt = 0 }) =>
    Array.from({ length: Math.round(seconds) }, () => {
      trackDeg = (trackDeg + turnDeg / seconds + 360) % 360;
      altitudeFt += climbFt / Math.round(seconds);
      place = travel(place, trackDeg, kt / 3600);
      return fixAt(place.lat, place.lon, { altitudeFt, trackDeg, groundSpeedKt: kt });
    }),
  );
}

/** A fix a second for the ordinary ways to and from a runway end. */
export function circuits(threshold: LatLon, farEnd: LatLon, fieldFt: number, turnsRight: boolean) {
  const { trueDeg, nm: runwayNm } = between(threshold, farEnd);
  const turn = { seconds: 15, kt: 80, turnDeg: turnsRight ? 90 : -90 };
  const liftOff = travel(threshold, trueDeg, 0.2);
  const upwindNm = runwayNm + 0.5;
  return {
    final: flown(
      travel(threshold, trueDeg, -5),
      trueDeg,
      fieldFt + 50 + 5 * THREE_DEGREES_FT_PER_NM,
      [
        { seconds: 200, kt: 90, climbFt: -5 * THREE_DEGREES_FT_PER_NM },
        { seconds: 10, kt: 65, climbFt: -50 },
      ],
    ),
    climbOut: flown(liftOff, trueDeg, fieldFt, [{ seconds: 180, kt: 75, climbFt: 1800 }]),
    // At 1,000 ft, three quarters of a mile wide, with a final of about as much.
    pattern: flown(liftOff, trueDeg, fieldFt, [
      { seconds: (upwindNm - 0.2) * 48, kt: 75, climbFt: 600 },
      { ...turn, climbFt: 150 },
      { seconds: 15, kt: 80, climbFt: 150 },
      { ...turn, climbFt: 100 },
      { seconds: upwindNm * 40, kt: 90 },
      { seconds: 34, kt: 80, climbFt: -280 },
      { ...turn, climbFt: -140 },
      { seconds: 15, kt: 80, climbFt: -140 },
      { ...turn, climbFt: -140 },
      { seconds: 48, kt: 65, climbFt: -300 },
    ]),
  };
}
