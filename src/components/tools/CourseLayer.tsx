import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { courseStart } from '@/services/activePoint/course';
import { isPlainLeg } from '@/services/route/routePoints';
import { planeToScreen, pointGap } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { greatCircleOnPlane, pointAlong, segmentsOnScreen } from '@/utils/planeLine';
import type { Painter } from '../surface/painter';
import { strokePaint } from '../surface/paints';
import { usePainter } from '../surface/surfaceHooks';
import { drawSegments } from '../surface/lines';

const RING_RADIUS = 14;
const PAINTS = [strokePaint(ink.dark, 7.5), strokePaint(ink.course, 5)];

/** The magenta line to the active point. It stops at a ring, which leaves the chart's symbol clear. */
export function CourseLayer(): null {
  const { activePoint, ownship, route } = useServices();
  const course = useStore(activePoint.store);
  // The route's own layer draws a leg that bends or is dashed.
  const isStraight = useStore(
    route.store,
    (state) => !course.leg?.from || isPlainLeg(state.route?.points[course.leg.index]),
  );
  const start = useStore(ownship.store, ({ position }) =>
    isStraight ? courseStart(course, position) : null,
  );
  const { point } = course;

  const makePainter = useCallback((): Painter | null => {
    if (!point) return null;
    const line = greatCircleOnPlane(mercator, point, start ?? point);
    return (canvas, frame) => {
      'worklet';
      const end = planeToScreen(frame, line[0]);
      const segments = segmentsOnScreen(frame, line).filter(
        (ends) => pointGap(end, ends[1]) > RING_RADIUS,
      );
      const nearest = segments[0];
      if (nearest && pointGap(end, nearest[0]) < RING_RADIUS) {
        nearest[0] = pointAlong(end, nearest[1], RING_RADIUS / pointGap(end, nearest[1]));
      }
      for (const paint of PAINTS) {
        drawSegments(canvas, segments, [paint]);
        canvas.drawCircle(end.x, end.y, RING_RADIUS, paint);
      }
    };
  }, [point, start]);
  usePainter('course', makePainter);

  return null;
}
