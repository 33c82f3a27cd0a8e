import { ClipOp, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { advisoryInk, ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWeatherNow } from '@/hooks/useWeather';
import type { Advisory } from '@/models/advisories';
import { gravestFirst, phaseOf } from '@/services/weather/advisories/advisorySelectors';
import { toOutline } from '@/utils/outlines';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { advisoryTag, inkOf, isAirmet } from '@/utils/weather/advisoryWording';
import { makeInks } from '../../surface/labels/art';
import { strokePaint } from '../../surface/paints';
import { type TaggedOutline, useEdgeLabels } from './useEdgeLabels';
import { useChosenId, useOutlineLayer } from './useOutlineLayer';

const BAND_PT = 11;
const BAND_OPACITY = 0.32;

function lookOf(color: string, widthPt: number) {
  const band = strokePaint(color, 2 * BAND_PT);
  band.setAlphaf(BAND_OPACITY);
  return {
    band,
    lines: [strokePaint(ink.casing, widthPt + 2), strokePaint(color, widthPt)],
    inks: makeInks(color, ink.dark),
  };
}

const LOOKS = new Map<string, ReturnType<typeof lookOf>[]>(
  Object.values(advisoryInk).map((color) => [color, [lookOf(color, 3), lookOf(color, 1.75)]]),
);

type AdvisoryOutline = TaggedOutline & ReturnType<typeof lookOf>;

/** AIRMETs cover whole states, so only their edges take a tap. */
function outlineOf(advisory: Advisory): AdvisoryOutline {
  const form =
    advisory.shape?.type === 'LineString' ? 'line' : isAirmet(advisory) ? 'ring' : 'area';
  return {
    ...toOutline(advisory.id, pointsOf(advisory), form),
    ...LOOKS.get(inkOf(advisory))![Number(isAirmet(advisory))],
    tag: advisoryTag(advisory),
  };
}

/** A band shows which side is within, and leaves the chart there unwashed. */
function drawAdvisory(
  canvas: SkCanvas,
  path: SkPath,
  { form, band, lines }: AdvisoryOutline,
): void {
  if (form !== 'line') {
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, false);
    canvas.drawPath(path, band);
    canvas.restore();
  }
  for (const paint of lines) canvas.drawPath(path, paint);
}

export function AdvisoryLayer(): null {
  const now = useWeatherNow();
  const showsSigmets = useSetting('showSigmets');
  const showsAirmets = useSetting('showAirmets');
  const chosenId = useChosenId('advisory');
  const isOn = (advisory: Advisory): boolean =>
    (isAirmet(advisory) ? showsAirmets : showsSigmets) && phaseOf(advisory, now) === 'now';
  const shown = useStore(
    useServices().weather.advisoryStore,
    useShallow(({ advisories }) =>
      advisories.filter((one) => one.shape && (one.id === chosenId || isOn(one))),
    ),
  );
  const outlines = useMemo(() => [...shown].sort(gravestFirst).reverse().map(outlineOf), [shown]);
  useOutlineLayer('advisories', 'advisory', outlines, drawAdvisory);
  useEdgeLabels('advisory', outlines);
  return null;
}
