import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { AIRSPACE_INKS } from '@/constants/airspace';
import { ink, ownshipDiscInk } from '@/constants/chartInks';
import {
  AIRFIELD_OUTLINE,
  AIRPLANE_OUTLINE,
  ARROWHEAD_OUTLINE,
  PIN_HEAD_RISE,
  PIN_OUTLINE,
  TOWER_OUTLINE,
} from '@/constants/symbols';
import { fontFamily } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

// The map's own symbols, as SVG.

interface Spot {
  x?: number;
  y?: number;
  turnDeg?: number;
}

const LETTER_WIDTH = 7;
// A little tighter than on the map, to fit a legend's square.
const DISC_RADIUS = 24;

function At({ x = 0, y = 0, turnDeg = 0, children }: Spot & { children: ReactNode }): ReactNode {
  return <G transform={`translate(${x} ${y}) rotate(${turnDeg})`}>{children}</G>;
}

function Glyph({
  d,
  color,
  edge = ink.light,
  ...spot
}: Spot & { d: string; color: string; edge?: string }): ReactNode {
  return (
    <At {...spot}>
      <Path d={d} stroke={edge} strokeWidth={3.5} strokeLinejoin="round" />
      <Path d={d} fill={color} />
    </At>
  );
}

/** A circle as path data. */
export const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

interface LineProps {
  d: string;
  color: string;
  width: number;
  casing?: string;
  dashes?: number[];
}

export function CasedLine({ d, color, width, casing = ink.dark, dashes }: LineProps): ReactNode {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDasharray={dashes}>
      <Path d={d} stroke={casing} strokeWidth={width + 2.5} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </G>
  );
}

export const ThinLine = ({ d }: { d: string }): ReactNode => (
  <CasedLine d={d} color={ink.casing} casing={ink.halo} width={1.25} />
);

export const Course = ({ d }: { d: string }): ReactNode => (
  <CasedLine d={d} color={ink.course} width={4.5} />
);

export function Airplane(spot: Spot): ReactNode {
  const { clearing, rim, edge } = ownshipDiscInk[useTheme().isNight ? 'night' : 'day'];
  return (
    <At {...spot}>
      <Circle r={DISC_RADIUS} fill={clearing} />
      <CasedLine d={ring(0, 0, DISC_RADIUS)} color={rim} casing={edge} width={3.5} />
      <G transform="scale(0.85)">
        <Glyph d={AIRPLANE_OUTLINE} color={ink.ownship} />
      </G>
    </At>
  );
}

export const LastKnownAirplane = (spot: Spot): ReactNode => (
  <Glyph d={AIRPLANE_OUTLINE} color={ink.ownshipStale} {...spot} />
);

export const Target = (props: Spot & { color: string }): ReactNode => (
  <Glyph d={ARROWHEAD_OUTLINE} edge={ink.dark} {...props} />
);

export const Tower = (spot: Spot): ReactNode => (
  <Glyph d={TOWER_OUTLINE} color={ink.obstacle} {...spot} />
);

export const Airfield = (spot: Spot): ReactNode => (
  <Glyph d={AIRFIELD_OUTLINE} color={AIRSPACE_INKS.day.magenta} {...spot} />
);

export function Pin(spot: Spot): ReactNode {
  return (
    <At {...spot}>
      <Glyph d={PIN_OUTLINE} color={ink.dark} />
      <Circle cy={-PIN_HEAD_RISE} r={4.5} fill={ink.light} />
    </At>
  );
}

export function Tfr({
  x,
  y,
  r,
  upcoming,
}: {
  x: number;
  y: number;
  r: number;
  upcoming?: boolean;
}): ReactNode {
  if (upcoming)
    return <CasedLine d={ring(x, y, r)} color={ink.caution} width={2.5} dashes={[5, 7.5]} />;
  return <Circle cx={x} cy={y} r={r} fill={ink.dangerWash} stroke={ink.danger} strokeWidth={3} />;
}

export function Caption({
  text,
  color,
  ...spot
}: Spot & { text: string; color: string }): ReactNode {
  return (
    <At {...spot}>
      <Text y={4} fill={color} fontFamily={fontFamily.bold} fontSize={11} textAnchor="middle">
        {text}
      </Text>
    </At>
  );
}

export function Tag({ text, ...spot }: Spot & { text: string }): ReactNode {
  const width = LETTER_WIDTH * (text.length + 2);
  return (
    <At {...spot}>
      <Rect x={-width / 2} y={-10} width={width} height={20} rx={10} fill={ink.dark} />
      <Caption text={text} color={ink.light} />
    </At>
  );
}
