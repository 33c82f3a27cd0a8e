import type { AeronauticalInks } from '@/constants/aeronauticalInks';
import { AIRWAY_ZOOMS, type ChartedLeg } from '@/services/aeronautical/airwayLegs';
import { groupBy } from '@/utils/groupBy';
import { strokePaint } from '../surface/paints';
import type { TileCanvas } from '../surface/tiles/drawnTile';

export function drawAirways(
  { canvas, own, pathOf, zoom }: TileCanvas,
  legs: ChartedLeg[],
  inks: AeronauticalInks,
): void {
  for (const [isRnav, alike] of groupBy(legs, (leg) => leg.isRnav)) {
    const paint = own(
      strokePaint(inks[isRnav ? 'rnav' : 'victor'], zoom < AIRWAY_ZOOMS.label ? 1 : 2.2),
    );
    paint.setAlphaf(0.38);
    canvas.drawPath(pathOf(alike.map(({ line }) => line)), paint);
  }
}
