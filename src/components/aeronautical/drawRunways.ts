import { StrokeCap } from '@shopify/react-native-skia';
import type { AeronauticalInks } from '@/constants/aeronauticalInks';
import type { ChartedRunway } from '@/services/aeronautical/runways';
import { pointGap } from '@/utils/camera';
import { scaleAtZoom } from '@/utils/mercator';
import { strokePaint } from '../surface/paints';
import type { TileCanvas } from '../surface/tiles/drawnTile';

const BOTTOM_FIRST: ChartedRunway['surface'][] = ['water', 'soft', 'paved'];
const CENTRE_LINE_FROM_PT = 5;
/** The width of the cleared ground round a runway, as a share of its length. */
const VERGE = 0.17;

/** True in place and length, and in width once that can be seen. */
export function drawRunways(
  { canvas, own, pathOf, zoom }: TileCanvas,
  runways: ChartedRunway[],
  inks: AeronauticalInks,
): void {
  const strips = BOTTOM_FIRST.flatMap((layer) =>
    runways.filter(({ surface }) => surface === layer),
  ).map(({ ends, surface, slimness }) => {
    const lengthPt = pointGap(...ends) * scaleAtZoom(zoom);
    const widthPt = Math.max(Math.min(zoom - 7.5, 5.5), lengthPt * slimness);
    return { path: pathOf([ends]), surface, lengthPt, widthPt };
  });

  for (const { path, surface, lengthPt } of strips) {
    if (surface === 'paved')
      canvas.drawPath(path, own(strokePaint(inks.airfield, VERGE * lengthPt)));
  }
  for (const { path, surface, widthPt } of strips) {
    const paint = own(strokePaint(inks[surface], widthPt));
    paint.setStrokeCap(StrokeCap.Butt);
    if (surface === 'water') paint.setAlphaf(0.3);
    canvas.drawPath(path, paint);
  }
  const centreLine = own(strokePaint(inks.marking, 0.8, [6, 6]));
  for (const { path, surface, widthPt } of strips) {
    if (surface === 'paved' && widthPt >= CENTRE_LINE_FROM_PT) canvas.drawPath(path, centreLine);
  }
}
