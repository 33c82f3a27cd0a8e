import { AIRSPACE_LOOKS } from '@/constants/airspace';
import { AIRSPACE_KINDS, type OutlinedVolume } from '@/models/airspace';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { ringsOnPlane } from '@/services/aeronautical/airspaceShapes';
import { chartFigures } from '@/services/aeronautical/chartFigures';
import { sectorsIn, type Sector } from '@/services/aeronautical/sectors';
import { limitsWords, shortName } from '@/services/airspace/words';
import { boxCentre, pointGap } from '@/utils/camera';
import { scaleAtZoom } from '@/utils/mercator';
import { thinOut } from '@/utils/planeLine';
import type { Art, Label } from '../surface/labels/art';
import { floatingLabel } from './floatingLabel';
import { fractionsArt, linesArt, plaqueArt, type Line } from './lettering';
import type { Print } from './pens';

const VEIL_SPOTS = { gapPt: 70, most: 10 };

function heightsArt(print: Print, { shelves }: Sector): Art {
  const [lowest] = shelves;
  const color = print.inks[AIRSPACE_LOOKS[lowest.kind].ink];
  const figures = chartFigures(shelves);
  if (!figures) {
    const limits = shelves.map((shelf): Line => [limitsWords(shelf), 10, color]);
    return linesArt(print, [[shortName(lowest), 11, color], ...limits.reverse()]);
  }
  const [[ceiling, floor]] = figures;
  return lowest.kind === 'classD' && floor === 'SFC'
    ? plaqueArt(print, [ceiling, 11.5, color], [2.5, 2.5])
    : fractionsArt(print, figures, color);
}

/** A veil is named on its edge, since all that is inside has labels of its own. */
function veilLabel(print: Print, veil: OutlinedVolume, middle: Point): Label {
  const spots = thinOut(ringsOnPlane(veil)[0], VEIL_SPOTS.gapPt / scaleAtZoom(print.zoom))
    .sort((a, b) => pointGap(a, middle) - pointGap(b, middle))
    .slice(0, VEIL_SPOTS.most);
  const text = linesArt(print, [['MODE C', 10, print.inks.magenta]]);
  return floatingLabel(`veil ${veil.id}`, text, spots);
}

const rankOf = ({ shelves }: Sector): number => AIRSPACE_KINDS.indexOf(shelves[0].kind);

export async function airspaceLabels(
  print: Print,
  volumes: OutlinedVolume[],
  box: Box,
): Promise<Label[]> {
  const veils = volumes.filter(({ kind }) => kind === 'modeC');
  const others = volumes.filter(({ kind }) => kind !== 'modeC');
  const sectors = await sectorsIn(others, box, scaleAtZoom(print.zoom));
  return [
    ...sectors
      .sort((a, b) => rankOf(a) - rankOf(b))
      .map((sector) => floatingLabel(sector.id, heightsArt(print, sector), sector.spots)),
    ...veils.map((veil) => veilLabel(print, veil, boxCentre(box))),
  ];
}
