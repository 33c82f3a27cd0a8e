import { Skia, type SkCanvas, type SkFont } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { ink } from '@/constants/chartInks';
import { coverageInk } from '@/constants/downloadInks';
import type { Viewport } from '@/models/camera';
import type { LatLon, Point } from '@/models/geo';
import { isUnfit, type PackageEntry } from '@/services/packages/overview';
import { growBox } from '@/utils/boxes';
import { boxCentre, planeToScreen } from '@/utils/camera';
import { mercatorBox } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { BOLD_INKS, pillArt, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import type { Own } from '../surface/painter';
import { fillPaint, strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useSurfaceTouch, useViewPainter } from '../surface/surfaceHooks';

const PIN_RADIUS = 6;
const NAME_GAP_PT = 5;

interface Shape {
  entry: PackageEntry;
  corners: Point[];
}

interface CoverageLayerProps {
  sheets: PackageEntry[];
  picked: PackageEntry | undefined;
  tapped: LatLon | null;
  onTap: (place: LatLon) => void;
}

function toShape(entry: PackageEntry, view: Viewport): Shape | null {
  const { bounds, outline } = entry.edition;
  if (!bounds) return null;
  const { west, south, east, north } = bounds;
  const ring = outline ?? [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const middle = boxCentre(mercatorBox(bounds));
  const centre = planeToScreen(view, middle);
  // Measured from its own middle, so that a sheet across 180° stays in one piece.
  const fromMiddle = { ...view, ...middle, width: 2 * centre.x, height: 2 * centre.y };
  const corners = ring.map(([lon, lat]) =>
    planeToScreen(fromMiddle, mercator.toPlane({ lat, lon })),
  );
  return { entry, corners };
}

function drawSheet(
  canvas: SkCanvas,
  own: Own,
  { corners }: Shape,
  look: keyof typeof coverageInk,
): void {
  const path = own(own(Skia.PathBuilder.Make()).addPoly(corners, true).build());
  const { fill, edge } = coverageInk[look];
  canvas.drawPath(path, own(fillPaint(fill)));
  canvas.drawPath(path, own(strokePaint(edge, look === 'picked' ? 3 : 1)));
}

function nameLabel(entry: PackageEntry, font: SkFont): Label | [] {
  const { id, region, bounds } = entry.edition;
  if (!bounds) return [];
  const mark = isUnfit(entry) ? '! ' : entry.installed.length > 0 ? '✓ ' : '';
  const pill = pillArt(font, [mark + region], BOLD_INKS);
  const text = { ...pill, box: growBox(pill.box, NAME_GAP_PT) };
  return { id, priority: 'place', at: boxCentre(mercatorBox(bounds)), text };
}

export function CoverageLayer({ sheets, picked, tapped, onTap }: CoverageLayerProps): null {
  const font = useLabelFont();

  useSurfaceTouch('chart', {
    onTap({ ground }) {
      if (ground) onTap(ground);
      return true;
    },
  });

  useViewPainter(
    'chart',
    useCallback(
      (own, view) =>
        recordForView(own, view, (canvas) => {
          const shapes = sheets.flatMap((entry) => toShape(entry, view) ?? []);
          const chosen = shapes.filter(({ entry }) => entry === picked);
          for (const shape of shapes) {
            drawSheet(canvas, own, shape, isUnfit(shape.entry) ? 'outdated' : shape.entry.status);
          }
          for (const shape of chosen) drawSheet(canvas, own, shape, 'picked');
          if (tapped) {
            const { x, y } = planeToScreen(view, mercator.toPlane(tapped));
            canvas.drawCircle(x, y, PIN_RADIUS + 2, own(fillPaint(ink.light)));
            canvas.drawCircle(x, y, PIN_RADIUS, own(fillPaint(coverageInk.picked.edge)));
          }
        }),
      [sheets, picked, tapped],
    ),
  );
  useLabels(
    useMemo(() => {
      const pickedFirst = [...sheets].sort((a, b) => Number(b === picked) - Number(a === picked));
      return font ? pickedFirst.flatMap((entry) => nameLabel(entry, font)) : [];
    }, [sheets, picked, font]),
  );

  return null;
}
