import { Skia, type SkFont } from '@shopify/react-native-skia';
import { ink, obstacleInk } from '@/constants/chartInks';
import { TOWER_OUTLINE } from '@/constants/symbols';
import type { Obstacle } from '@/models/obstacles';
import { growBox } from '@/utils/boxes';
import { mercator } from '@/utils/mercator';
import { letteringArt, plainInks, spotsBeside, type Art, type Label } from '../surface/labels/art';
import { fillPaint, strokePaint } from '../surface/paints';

// Zooming out, towers shrink, stand further apart, and at last go without their heights.
// From there on they give way to the names of airports.
const ZOOM_STEPS = [
  { fromPtPerNm: 12, size: 1, gapPt: -2, hasHeights: true },
  { fromPtPerNm: 7, size: 0.8, gapPt: 3, hasHeights: true },
  { fromPtPerNm: 0, size: 0.6, gapPt: 9, hasHeights: false },
];

const TOWER = Skia.Path.MakeFromSVGString(TOWER_OUTLINE)!;
const ALONE = [0];
/** As on a chart, two together stand for a group. */
const IN_A_GROUP = [4, -4];

const paintsOf = ({ halo, fill }: Record<'halo' | 'fill', string>) => [
  strokePaint(halo, 3.5),
  fillPaint(fill),
];
const BY_DAY = paintsOf(obstacleInk.day);
const BY_NIGHT = paintsOf(obstacleInk.night);

const towerArt = (feet: number[], size: number, isNight: boolean): Art => ({
  key: `towers ${feet.length} ${size} ${isNight}`,
  box: { x: -12 * size, y: -20 * size, width: 24 * size, height: 22 * size },
  draw(canvas) {
    canvas.scale(size, size);
    for (const x of feet) {
      canvas.translate(x, 0);
      for (const paint of isNight ? BY_NIGHT : BY_DAY) canvas.drawPath(TOWER, paint);
      canvas.translate(-x, 0);
    }
  },
});

const [DISC, DISC_EDGE, DISC_HALO] = [
  fillPaint(ink.caution),
  strokePaint(ink.dark, 1.5),
  strokePaint(ink.light, 4.5),
];
const ON_DISC = fillPaint(ink.dark);

/** On a disc of the caution's own amber. Red is kept for a top within 200 ft of the airplane. */
const namedTowerArt = (isMarked: boolean): Art => ({
  key: `named tower ${isMarked}`,
  box: { x: -18, y: -25, width: 36, height: 36 },
  draw(canvas) {
    for (const paint of [DISC_HALO, DISC, DISC_EDGE]) canvas.drawCircle(0, -7, 15, paint);
    for (const paint of isMarked ? BY_DAY : [ON_DISC]) canvas.drawPath(TOWER, paint);
  },
});

interface TowerSetting {
  font: SkFont | null;
  isNight: boolean;
  ptPerNm: number;
  /** The one that the caution names, which is always drawn. */
  ahead: Obstacle | undefined;
}

/** Given the highest first, so that a group is marked where its highest stands. */
export function obstacleLabels(
  obstacles: Obstacle[],
  { font, isNight, ptPerNm, ahead }: TowerSetting,
): Label[] {
  const { size, gapPt, hasHeights } = ZOOM_STEPS.find((step) => ptPerNm >= step.fromPtPerNm)!;
  const symbol = towerArt(ALONE, size, isNight);
  const groupSymbol = towerArt(IN_A_GROUP, size, isNight);
  const room = growBox(symbol.box, gapPt);
  const priority = hasHeights ? 'obstacle' : 'distantObstacle';

  const drawn = ahead ? [ahead, ...obstacles.filter((other) => other !== ahead)] : obstacles;

  return drawn.map((obstacle) => {
    const { lat, lon, mslFt, aglFt } = obstacle;
    const isVital = obstacle === ahead;
    const named = isVital && namedTowerArt(obstacles.includes(obstacle));
    const text =
      font && (hasHeights || isVital)
        ? letteringArt(font, [`${mslFt}`, `(${aglFt})`], plainInks(isNight))
        : undefined;
    return {
      id: `obstacle ${lat} ${lon}`,
      priority: named ? 'threat' : priority,
      at: mercator.toPlane(obstacle),
      isVital,
      ...(named ? { symbol: named } : { symbol, groupSymbol, room }),
      text,
      spots: text && spotsBeside((named || symbol).box, text),
    };
  });
}
