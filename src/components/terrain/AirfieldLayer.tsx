import { Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { ink } from '@/constants/chartInks';
import { AIRFIELD_OUTLINE } from '@/constants/symbols';
import { airfieldInk } from '@/constants/terrain';
import { useTheme } from '@/hooks/useTheme';
import { mercator } from '@/utils/mercator';
import {
  letteringArt,
  plainInks,
  spotsBeside,
  squareBox,
  type Art,
  type Label,
} from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import { fillPaint, strokePaint } from '../surface/paints';
import { useAirportsInView } from '../surface/useAirportsInView';

const MOST_AIRFIELDS = 60;
const BOX = squareBox(11);

const OUTLINE = Skia.Path.MakeFromSVGString(AIRFIELD_OUTLINE)!;
const RIM = strokePaint(ink.light, 3);
const HUB = fillPaint(ink.light);

function airfieldArt(color: string): Art {
  const fill = fillPaint(color);
  return {
    key: `airfield ${color}`,
    box: BOX,
    draw(canvas) {
      canvas.drawPath(OUTLINE, RIM);
      canvas.drawPath(OUTLINE, fill);
      canvas.drawCircle(0, 0, 2.5, HUB);
    },
  };
}
const TOWERED = airfieldArt(airfieldInk.towered);
const UNTOWERED = airfieldArt(airfieldInk.untowered);

/** Airports and their ids, for the one layer that has none printed on it. */
export function AirfieldLayer(): null {
  const fields = useAirportsInView(MOST_AIRFIELDS);
  const inks = plainInks(useTheme().isNight);
  const font = useLabelFont();

  useLabels(
    useMemo(() => {
      if (!font) return [];
      return fields.map((field): Label => {
        const text = letteringArt(font, [field.ident], inks);
        return {
          id: `airfield ${field.ident}`,
          priority: 'place',
          at: mercator.toPlane(field),
          symbol: field.towerMhz === null ? UNTOWERED : TOWERED,
          text,
          spots: spotsBeside(BOX, text),
        };
      });
    }, [fields, font, inks]),
  );
  return null;
}
