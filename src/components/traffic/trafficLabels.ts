import { Skia, type SkFont, type SkPicture } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { trafficInk } from '@/constants/traffic';
import type { Point } from '@/models/geo';
import type { Target, Threat } from '@/models/traffic';
import { heightTag } from '@/services/traffic/trafficWords';
import { drawPill, makePill } from '../surface/labels';
import { fillPaint } from '../surface/paints';

const MAX_LABELS = 16;
const ROOM = { width: 60, height: 66 };
const TAG_OFFSET = 27;
const CALLSIGN_OFFSET = 25;
const CALLSIGN_SCALE = 0.8;

const DARK = fillPaint(ink.dark);
const LIGHT = fillPaint(ink.light);
const HALO = fillPaint(ink.halo);
const LATE = fillPaint(trafficInk.lateTag);
const TAG_PAINTS: Record<Threat, [fill: typeof DARK, text: typeof DARK]> = {
  none: [DARK, LIGHT],
  caution: [fillPaint(ink.caution), DARK],
  danger: [fillPaint(trafficInk.dangerTag), LIGHT],
};

/** Those that have room for a label, taken in order of importance. A threat always has one. */
export function withRoomForLabel<Spot extends Point & { target: Target }>(spots: Spot[]): Spot[] {
  const chosen: Spot[] = [];
  for (const spot of spots) {
    const crowds = ({ x, y }: Point): boolean =>
      Math.abs(x - spot.x) < ROOM.width && Math.abs(y - spot.y) < ROOM.height;
    if (spot.target.threat !== 'none' || !chosen.some(crowds)) chosen.push(spot);
    if (chosen.length === MAX_LABELS) break;
  }
  return chosen;
}

/** Centred on the symbol. As on TCAS, the height is above it for a higher target, else below. */
export function recordLabel(font: SkFont, target: Target, isLate: boolean): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: -80, y: -50, width: 160, height: 100 });
  const side = (target.height?.aboveFt ?? 0) < 0 ? 1 : -1;
  const [fill, text] = TAG_PAINTS[target.threat];
  const tagFill = isLate && target.threat === 'none' ? LATE : fill;
  drawPill(canvas, makePill(font, heightTag(target), tagFill, text), {
    x: 0,
    y: side * TAG_OFFSET,
  });
  const { callsign } = target.report;
  if (callsign) {
    canvas.translate(0, -side * CALLSIGN_OFFSET);
    canvas.scale(CALLSIGN_SCALE, CALLSIGN_SCALE);
    drawPill(canvas, makePill(font, callsign, HALO, DARK), { x: 0, y: 0 });
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
