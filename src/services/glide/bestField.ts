import type { LandingOption } from './landingOption';

/** Enough to fly a pattern. Only with this much to spare does anything count for more than height. */
export const PATTERN_HEIGHT_FT = 1000;
// Runway beyond this length does not make a field better: 3,060 ft at 68 kt.
const AMPLE_RUNWAY_FT_PER_KT = 45;
const RUNWAY_STEP_FT = 500;

/** The scores that fields are compared by, the most important first. */
function merits(option: LandingOption, glideKt: number): number[] {
  const { state, verdict, isUnlitAtNight, runwayFt, airport } = option;
  const aboveFieldFt = option.aboveFieldFt ?? 0;
  const usefulFt = Math.min(runwayFt ?? 0, glideKt * AMPLE_RUNWAY_FT_PER_KT);
  const hasRoom = aboveFieldFt >= PATTERN_HEIGHT_FT;
  const comforts = [
    !isUnlitAtNight,
    Math.floor(usefulFt / RUNWAY_STEP_FT),
    state === 'open',
    airport.isPublic,
  ];
  return [
    state !== 'closed',
    hasRoom,
    verdict === 'inReach',
    ...(hasRoom ? comforts : []),
    aboveFieldFt,
  ].map(Number);
}

/** Of those within a glide. Null when none is. */
export function bestField(options: LandingOption[], glideKt: number): LandingOption | null {
  const ranked = options
    .filter(({ aboveFieldFt }) => aboveFieldFt !== null)
    .map((option) => ({ option, merits: merits(option, glideKt) }))
    .sort((a, b) => b.merits.map((merit, at) => merit - a.merits[at]).find(Boolean) ?? 0);
  return ranked[0]?.option ?? null;
}
