import { useCallback, useState } from 'react';
import { aeronauticalInk } from '@/constants/aeronauticalInks';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import type { ChartReader } from '@/services/aeronautical/chartReader';
import { coversBox, coversPoint } from '@/services/charts/cover';
import { shiftBox } from '@/utils/boxes';
import { pointGap } from '@/utils/camera';
import { pointsPerNm } from '@/utils/groundView';
import { mercator, scaleAtZoom, zoomOfScale } from '@/utils/mercator';
import { steadySpots } from '@/utils/steadySpots';
import { squareBox, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabelFeed } from '../surface/labels/useLabels';
import { useSurface, watchView } from '../surface/surfaceHooks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';
import { chartLabels } from './chartLabels';

// Labels are chosen again after this much of a pan or a zoom, and never for a turn.
const PAN_STEP_PT = 130;
const ZOOM_STEP = 0.25;

const stepOf = ({ scale }: Viewport): number =>
  Math.floor(zoomOfScale(scale) / ZOOM_STEP + 1e-6) * ZOOM_STEP;

const radiusPt = ({ width, height }: Viewport): number => Math.hypot(width, height) / 2;

const stillSuits = (chosenFor: Viewport, view: Viewport): boolean =>
  stepOf(chosenFor) === stepOf(view) &&
  radiusPt(chosenFor) >= radiusPt(view) &&
  pointGap(chosenFor, view) * view.scale < PAN_STEP_PT;

function keptSteady(labels: Label[], shown: Label[], view: Viewport): Label[] {
  const spotsBefore = new Map(shown.map(({ id, spots }) => [id, spots]));
  const isInSight = (at: Point): boolean => pointGap(at, view) * view.scale < radiusPt(view);
  return labels.map((label) => {
    const before = spotsBefore.get(label.id);
    return before?.[0].at && label.spots?.[0].at
      ? { ...label, spots: steadySpots(before, label.spots, isInSight) }
      : label;
  });
}

interface AeronauticalLabelsProps {
  reader: ChartReader;
  sheets: InstalledPackage[];
  /** The scale from which the sheets' own print can be read. */
  legiblePtPerNm: number;
}

export function AeronauticalLabels({
  reader,
  sheets,
  legiblePtPerNm,
}: AeronauticalLabelsProps): null {
  const { surface } = useSurface();
  const inks = aeronauticalInk[useTheme().isNight ? 'night' : 'day'];
  const font = useLabelFont();
  const [failure, setFailure] = useState<Error | null>(null);
  if (failure) throw failure;

  useLabelFeed(
    useCallback(
      (show) => {
        let chosen: { view: Viewport; labels: Label[] } | null = null;
        let state: 'idle' | 'reading' | 'stopped' = 'idle';

        async function choose(view: Viewport): Promise<void> {
          if (!font || state !== 'idle' || (chosen && stillSuits(chosen.view, view))) return;
          state = 'reading';
          const zoom = stepOf(view);
          const reachPt = radiusPt(view) + PAN_STEP_PT + VIEW_STEP_PT;
          const box = shiftBox(squareBox(reachPt / scaleAtZoom(zoom)), view);
          const labels = await chartLabels(reader, { font, inks, zoom }, box, {
            covers: (point) => coversPoint(sheets, point),
            coversAll: coversBox(sheets, box),
            isLegible: pointsPerNm(view, mercator) >= legiblePtPerNm,
          });
          if (state !== 'reading') return;
          const shown = chosen && stepOf(chosen.view) === zoom ? chosen.labels : [];
          chosen = { view, labels: keptSteady(labels, shown, view) };
          show(chosen.labels);
          state = 'idle';
          return choose(surface.viewStore.getState().view);
        }

        const stop = watchView(surface, (view) => void choose(view).catch(setFailure));
        return () => {
          state = 'stopped';
          stop();
        };
      },
      [surface, reader, sheets, legiblePtPerNm, font, inks],
    ),
  );
  return null;
}
