import { MINUTE_MS } from '@/constants/units';
import type { Bounds, LatLon } from '@/models/geo';
import type { RadarPatch } from '@/models/radar';
import type { ReportSource } from '@/models/weather';
import { boundsContain, boundsOverlap } from '@/utils/bounds';
import { loopTimes } from '@/utils/radar/loopTimes';
import { type HeldPatches, historiesIn, isDrawable } from './heldPatches';
import { regionalOverNational } from './regionalOverNational';

export interface Sight {
  /** What is made ready to draw, which reaches past the screen. */
  area: Bounds;
  onScreen: Bounds;
  middle: LatLon;
}

export interface RadarPicture {
  source: ReportSource;
  /** They do not overlap. Whatever they leave out is unknown. */
  patches: RadarPatch[];
  /** When what is on the screen was observed. Null when nothing is. */
  observed: { oldestAt: number; newestAt: number } | null;
  /** The frames that a loop has, oldest first, and which of them this is. */
  times: number[];
  frame: number;
  /** The newest that has come for the screen, whether or not it can be drawn. */
  lastAt: number | null;
}

/** The mosaic is sharper and comes whole, so ADS-B takes over only when it is this much newer. */
const ADSB_LEAD_MS = 5 * MINUTE_MS;
/** A loop rests on its newest frame for this many more steps. */
const RESTING_STEPS = 2;

export const timesOf = (patches: RadarPatch[]): number[] => [
  ...new Set(patches.map(({ observedAt }) => observedAt)),
];

/** What to draw: the newest, or the frame that a loop has reached after so many steps. */
export function pictureOf(
  held: HeldPatches,
  { area, onScreen, middle }: Sight,
  now: number,
  loopStep: number | null,
): RadarPicture {
  const [mosaic, regional, national] = [held.mosaic, held.regional, held.national].map((byPlace) =>
    historiesIn(byPlace, area),
  );
  const timesOnScreen = (patches: RadarPatch[]): number[] =>
    timesOf(patches.filter(({ bounds }) => boundsOverlap(bounds, onScreen)));
  const timeInMiddle = (patches: RadarPatch[]): number =>
    patches.find(({ bounds }) => boundsContain(bounds, middle))?.observedAt ?? -Infinity;

  function patchesAt(source: ReportSource, until: number): RadarPatch[] {
    const fits = ({ observedAt }: RadarPatch): boolean =>
      observedAt <= until && isDrawable(observedAt, now);
    const newestOf = (histories: RadarPatch[][]): RadarPatch[] =>
      histories.flatMap((history) => history.find(fits) ?? []);
    return source === 'internet'
      ? newestOf(mosaic)
      : regionalOverNational(newestOf(regional), newestOf(national), Math.min(until, now));
  }

  const newest = { internet: patchesAt('internet', Infinity), adsb: patchesAt('adsb', Infinity) };
  const prefersAdsb =
    timeInMiddle(newest.adsb) > timeInMiddle(newest.internet) + ADSB_LEAD_MS ||
    (newest.adsb.length > 0 && timesOnScreen(newest.internet).length === 0);
  const source = prefersAdsb ? 'adsb' : 'internet';

  const heldTimes = {
    internet: timesOnScreen(mosaic.flat()),
    adsb: timesOnScreen([...regional, ...national].flat()),
  };
  const times = loopTimes(heldTimes[source].filter((at) => isDrawable(at, now)));
  const last = times.length - 1;
  const frame = loopStep === null ? last : Math.min(last, loopStep % (last + 1 + RESTING_STEPS));
  const patches = frame === last ? newest[source] : patchesAt(source, times[frame]);
  const shown = timesOnScreen(patches);
  const all = [...heldTimes.internet, ...heldTimes.adsb];
  return {
    source,
    patches,
    observed:
      shown.length > 0 ? { oldestAt: Math.min(...shown), newestAt: Math.max(...shown) } : null,
    times,
    frame,
    lastAt: all.length > 0 ? Math.max(...all) : null,
  };
}
