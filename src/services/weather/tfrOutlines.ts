import type { Notam } from '@/models/weather';
import { largestFirst, type Outline, toOutline } from '@/utils/outlines';
import { nextAreaSpan } from '@/utils/weather/schedule';

/** One area of a TFR that is active or still to come. */
export interface TfrOutline extends Outline {
  isActive: boolean;
}

export function tfrOutlines(tfrs: Notam[], now: number): TfrOutline[] {
  const outlines = tfrs.flatMap((tfr) =>
    (tfr.shape?.features ?? []).flatMap((area) => {
      const span = nextAreaSpan(tfr, area, now);
      const ring = area.geometry?.coordinates[0];
      return span && ring ? { ...toOutline(tfr.id, ring, 'area'), isActive: span.from <= now } : [];
    }),
  );
  return outlines.sort(largestFirst);
}

/** Changes exactly when some area starts or ends. */
export function tfrPhases(tfrs: Notam[], now: number): string {
  const spans = tfrs.flatMap((tfr) =>
    (tfr.shape?.features ?? []).map((area) => nextAreaSpan(tfr, area, now)),
  );
  return spans.map((span) => span && span.from <= now).join();
}
