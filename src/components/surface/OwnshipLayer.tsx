import { useCallback, useEffect, useMemo } from 'react';
import { useTheme } from '@/hooks/useTheme';
import type { Position } from '@/models/position';
import { toPlaneFix } from '@/utils/smoothedFix';
import type { Region } from './clipToRegion';
import { BOLD_INKS, pillArt, spotsBeside, squareBox, type Label } from './labels/art';
import { useLabelFont } from './labels/font';
import { useLabels } from './labels/useLabels';
import { DISC_RADIUS_PT, WINGSPAN_PT } from './ownshipArt';
import {
  airplanePainter,
  clearingPainter,
  crosshairPainter,
  rimPainter,
  trackPainter,
} from './ownshipPainters';
import { usePainter, useSurface } from './surfaceHooks';

interface OwnshipLayerProps {
  /** Null draws nothing. */
  position: Position | null;
  /** Marks the position as old: it is drawn gray and still, beside this note. */
  staleNote?: string | null;
  /** How many minutes of flight the track line shows. */
  trackMinutes: number;
  /** The only part of the plane that may be drawn on. */
  within?: Region | null;
  /** The symbol's wingspan, in points. */
  size?: number;
}

/** The airplane, moving smoothly between fixes, on the map or on a georeferenced plate. */
export function OwnshipLayer({
  position,
  staleNote = null,
  trackMinutes,
  within = null,
  size = WINGSPAN_PT,
}: OwnshipLayerProps): null {
  const { surface, ground } = useSurface();
  const { isNight } = useTheme();
  const font = useLabelFont();
  const isLive = staleNote === null;
  const isPlaced = position?.source === 'manual';

  useEffect(() => {
    const shown = position && (isLive ? position : { ...position, groundSpeedKt: null });
    surface.setFix(shown && ground && toPlaneFix(ground, shown));
  }, [surface, ground, position, isLive]);
  useEffect(() => () => surface.setFix(null), [surface]);

  const look = useMemo(
    () => ({ size, isLive, isNight, trackMinutes, within }),
    [size, isLive, isNight, trackMinutes, within],
  );
  // A plate gets no disc, since it would fade print that matters.
  const hasDisc = position !== null && isLive && !isPlaced && !within;
  usePainter(
    'clearing',
    useCallback((own) => (hasDisc ? clearingPainter(own, isNight) : null), [hasDisc, isNight]),
  );
  usePainter(
    'rings',
    useCallback((own) => (hasDisc ? rimPainter(own, isNight) : null), [hasDisc, isNight]),
  );
  usePainter(
    'tracks',
    useCallback(() => (look.isLive && !isPlaced ? trackPainter(look) : null), [look, isPlaced]),
  );
  usePainter(
    'ownship',
    useCallback(
      (own) => (isPlaced ? crosshairPainter(look) : airplanePainter(own, look)),
      [look, isPlaced],
    ),
  );

  useLabels(
    useMemo((): Label[] => {
      const room = squareBox((DISC_RADIUS_PT * size) / WINGSPAN_PT);
      const text = font && staleNote !== null ? pillArt(font, [staleNote], BOLD_INKS) : undefined;
      const spots = text && spotsBeside(room, text, ['below', 'above', 'right', 'left']);
      const at = { x: 0, y: 0 };
      return [
        {
          id: 'airplane',
          priority: 'airplane',
          at,
          ridesAlong: true,
          isVital: true,
          room,
          text,
          spots,
        },
      ];
    }, [font, staleNote, size]),
  );

  return null;
}
