import { z } from 'zod';
import type { RoutePoint } from '@/models/flightRoute';

const index = z.number().int().nonnegative();

export const progressSchema = z.object({
  /** The point being flown to. */
  next: index,
  /** How many bends of that leg's shape are behind. */
  piece: index,
  /** From where the airplane was, not from the point before. */
  isDirect: z.boolean(),
  /** The first point that has not truly been passed. Legs before it are never joined again. */
  earliest: index,
  /** A leg that the pilot picked is kept until it is flown, even if its end lies behind. */
  pick: z.enum(['behind', 'ahead']).nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const progressAt = (next: number): Progress => ({
  next,
  piece: 0,
  isDirect: next === 0,
  earliest: next,
  pick: null,
});

export const directTo = (next: number): Progress => ({
  ...progressAt(next),
  isDirect: true,
  pick: 'ahead',
});

export const pickedLeg = (next: number): Progress => ({ ...progressAt(next), pick: 'behind' });

/** On to a point, from the one before it. */
export const onwardTo = (points: RoutePoint[], next: number): Progress =>
  points[next].path === 'direct' ? directTo(next) : progressAt(next);
