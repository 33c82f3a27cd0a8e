import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { AIRSPACE_INKS, AIRSPACE_LOOKS } from '@/constants/airspace';
import { useTheme } from '@/hooks/useTheme';
import type { AirspaceKind } from '@/models/airspace';
import type { Box } from '@/models/camera';

const EDGE_WIDTHS = { solid: 2, dashed: 1.5, hatched: 1.25, thin: 1 };
const WASHES = { solid: 0.16, dashed: 0.08, hatched: 0.08, thin: 0.03 };
const CHOSEN_WASH = 0.3;
const COMB_PITCH = 4;
const COMB_DEPTH = 4;

interface ShelfBlockProps {
  kind: AirspaceKind;
  box: Box;
  cornerRadius?: number;
  isChosen?: boolean;
}

function comb({ x, y, width, height }: Box): string {
  let path = '';
  for (let at = x + COMB_PITCH; at < x + width - 2; at += COMB_PITCH) {
    path += `M${at} ${y}v${COMB_DEPTH}M${at} ${y + height}v${-COMB_DEPTH}`;
  }
  return path;
}

/** A shelf from the side, edged as the sectional edges it from above. It goes inside an `Svg`. */
export function ShelfBlock({ kind, box, cornerRadius = 5, isChosen }: ShelfBlockProps): ReactNode {
  const { ink, edge } = AIRSPACE_LOOKS[kind];
  const color = AIRSPACE_INKS[useTheme().isNight ? 'night' : 'day'][ink];
  return (
    <>
      <Rect
        {...box}
        rx={edge === 'hatched' ? Math.min(2, cornerRadius) : cornerRadius}
        fill={color}
        fillOpacity={isChosen ? CHOSEN_WASH : WASHES[edge]}
        stroke={color}
        strokeWidth={EDGE_WIDTHS[edge]}
        strokeDasharray={edge === 'dashed' ? '5 3' : undefined}
      />
      {edge === 'hatched' && <Path d={comb(box)} stroke={color} strokeOpacity={0.7} />}
    </>
  );
}
