import { Skia, type SkFont, type SkPicture } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { trafficInk } from '@/constants/traffic';
import type { Point } from '@/models/geo';
import type { Target, Threat } from '@/models/traffic';
import { heightTag } from '@/services/traffic/trafficWords';
import { pointGap } from '@/utils/camera';
import { drawPill, makePill, PILL_HEIGHT } from '../surface/labels';
import { fillPaint } from '../surface/paints';
import type { Mark } from './trafficSprites';

const MAX_LABELS = 16;
const MAX_CANDIDATES = 48;
const ROOM = { width: 60, height: 66 };
const TAG_OFFSET = 27;
const CALLSIGN_OFFSET = 25;
const CALLSIGN_SCALE = 0.8;
const OWNSHIP_CLEARANCE = 42;

const DARK = fillPaint(ink.dark);
const LIGHT = fillPaint(ink.light);
const HALO = fillPaint(ink.halo);
const LATE = fillPaint(trafficInk.lateTag);
const TAG_PAINTS: Record<Threat, [fill: typeof DARK, text: typeof DARK]> = {
  none: [DARK, LIGHT],
  caution: [fillPaint(ink.caution), DARK],
  danger: [fillPaint(trafficInk.dangerTag), LIGHT],
};

type Spot = Point & { target: Target };

const usualSide = ({ height }: Target): number => ((height?.aboveFt ?? 0) < 0 ? 1 : -1);

/** Symbols are drawn over labels, and a tag under several of them cannot be read. */
function isBuried(spot: Spot, all: Spot[]): boolean {
  const tagY = spot.y + usualSide(spot.target) * TAG_OFFSET;
  let over = 0;
  return all.some(
    ({ x, y }) =>
      Math.abs(y - tagY) < PILL_HEIGHT && Math.abs(x - spot.x) < ROOM.width / 2 && ++over > 2,
  );
}

/** Those that have room for a label, taken in order of importance. A threat always has one. */
export function withRoomForLabel<Marked extends Spot>(spots: Marked[]): Marked[] {
  const chosen: Marked[] = [];
  for (const spot of spots.slice(0, MAX_CANDIDATES)) {
    const crowds = ({ x, y }: Point): boolean =>
      Math.abs(x - spot.x) < ROOM.width && Math.abs(y - spot.y) < ROOM.height;
    if (spot.target.threat !== 'none' || !(chosen.some(crowds) || isBuried(spot, spots)))
      chosen.push(spot);
    if (chosen.length === MAX_LABELS) break;
  }
  return chosen;
}

interface LabelSetting {
  font: SkFont;
  isNight: boolean;
  /** Where the airplane is on the screen. */
  ownship: Point | null;
}

/**
 * Centred on the symbol. As on TCAS, the height is above it for a higher target and below it for a
 * lower one, unless our own airplane would cover it there.
 */
export function recordLabel(
  { target, fade, x, y }: Mark & { target: Target },
  { font, isNight, ownship }: LabelSetting,
): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: -80, y: -50, width: 160, height: 100 });
  const clearance = (side: number): number =>
    Math.min(
      ownship ? pointGap(ownship, { x, y: y + side * TAG_OFFSET }) : Infinity,
      OWNSHIP_CLEARANCE,
    );
  const usual = usualSide(target);
  const side = clearance(usual) >= clearance(-usual) ? usual : -usual;

  const [fill, text] = TAG_PAINTS[target.threat];
  const tag = makePill(font, heightTag(target), fade > 0 && fill === DARK ? LATE : fill, text);
  drawPill(canvas, tag, { x: 0, y: side * TAG_OFFSET });
  const { callsign } = target.report;
  if (callsign && clearance(-side) === OWNSHIP_CLEARANCE) {
    canvas.translate(0, -side * CALLSIGN_OFFSET);
    canvas.scale(CALLSIGN_SCALE, CALLSIGN_SCALE);
    const pill = isNight ? makePill(font, callsign) : makePill(font, callsign, HALO, DARK);
    drawPill(canvas, pill, { x: 0, y: 0 });
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
