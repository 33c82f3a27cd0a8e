import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PressSession } from '@/services/press/pressSession';
import { PointCard } from './PointCard';
import { MeasurementCard } from './MeasurementCard';

/** A session's card: nothing until a point is pressed. It shrinks to the height that it is given. */
export function SessionCard({ session }: { session: PressSession }): ReactNode {
  const points = useStore(session.store, (state) => state.points);
  if (points.length === 0) return null;
  if (points.length === 1) return <PointCard session={session} point={points[0]} />;
  return <MeasurementCard session={session} points={points} />;
}
