import { Skia } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { ink } from '@/constants/chartInks';
import { AIRFIELD_OUTLINE } from '@/constants/symbols';
import { airfieldInk } from '@/constants/terrain';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { AirportListing } from '@/models/airports';
import type { Viewport } from '@/models/camera';
import { planeToScreen } from '@/utils/camera';
import { errorMessage } from '@/utils/errorMessage';
import { visibleBounds } from '@/utils/groundView';
import { createLabelSpace } from '@/utils/labelSpace';
import { mercator } from '@/utils/mercator';
import { drawHaloed, type Lettering } from '../surface/haloedText';
import { textWidth, useLabelFont } from '../surface/labels';
import type { Own } from '../surface/painter';
import { fillPaint, strokePaint } from '../surface/paints';
import { usePainterFeed, useSurface, watchView } from '../surface/surfaceHooks';
import { recordMark, uprightMarks, type UprightMark } from '../surface/uprightMarks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';

const MOST_AIRFIELDS = 60;
const REACH_PT = 14;
const IDENT_START = { x: 13, y: 4.7 };

const SYMBOL = Skia.Path.MakeFromSVGString(AIRFIELD_OUTLINE)!;
const RIM = strokePaint(ink.light, 3);
const HUB = fillPaint(ink.light);
const TOWERED = fillPaint(airfieldInk.towered);
const UNTOWERED = fillPaint(airfieldInk.untowered);

/** Where two would collide, the one with the longer runway stays. */
function marksFor(
  own: Own,
  view: Viewport,
  fields: AirportListing[],
  lettering: Lettering,
): UprightMark[] {
  const space = createLabelSpace();
  return fields.flatMap((field) => {
    const at = mercator.toPlane(field);
    const { x, y } = planeToScreen(view, at);
    const width = 2 * REACH_PT + textWidth(lettering.font, `${field.ident} `);
    const box = { x: x - REACH_PT, y: y - REACH_PT, width, height: 2 * REACH_PT };
    if (!space.takeFirstFree([box])) return [];
    const picture = recordMark(own, (canvas) => {
      canvas.drawPath(SYMBOL, RIM);
      canvas.drawPath(SYMBOL, field.towerMhz === null ? UNTOWERED : TOWERED);
      canvas.drawCircle(0, 0, 2.5, HUB);
      drawHaloed(canvas, field.ident, IDENT_START, lettering);
    });
    return { at, picture };
  });
}

/** Airports and their ids, for the one layer that has none printed on it. */
export function AirfieldLayer(): null {
  const { airports } = useServices();
  const { surface } = useSurface();
  const { isNight } = useTheme();
  const edition = useDatabaseEdition();
  const font = useLabelFont();
  const [failure, setFailure] = useState<string | null>(null);
  if (failure !== null) throw new Error(failure);

  usePainterFeed(
    'places',
    useCallback(
      (show) => {
        if (!edition || !font) return undefined;
        let latest: Viewport | null = null;
        const stop = watchView(surface, (view) => {
          latest = view;
          airports.largestWithin(visibleBounds(view, 2 * VIEW_STEP_PT), MOST_AIRFIELDS).then(
            (fields) => {
              if (view !== latest) return;
              show((own) =>
                uprightMarks(own, view, marksFor(own, view, fields, { font, isNight })),
              );
            },
            (error: unknown) => setFailure(errorMessage(error)),
          );
        });
        return () => {
          latest = null;
          stop();
        };
      },
      [airports, surface, edition, font, isNight],
    ),
  );
  return null;
}
