import { z } from 'zod';
import type { Notam } from '@/models/weather';
import { toInstant } from '@/utils/weather/reportTime';

const field = (fallback = '') => z.string().trim().catch(fallback);

const rowSchema = z.object({
  notam_id: field().transform((id) => /\d+\/\d+/.exec(id.replace(/\s/g, ''))?.[0] ?? id),
  type: field('TFR'),
  facility: field().transform((id) => id.toUpperCase()),
  state: field().transform((code) => code.toUpperCase()),
  description: field(),
});
export type TfrRow = z.infer<typeof rowSchema>;

/** No row can fail it: one that says nothing usable stands for a TFR that cannot be read. */
export const tfrListSchema = z.array(rowSchema.catch(rowSchema.parse({}))).transform((rows) =>
  rows.map((row) => ({
    ...row,
    notam_id: row.notam_id || ['Unnumbered', row.facility, row.state].join(' ').trim(),
  })),
);

/** What a row says of its TFR. */
export function unreadNotam(
  { notam_id, type, facility, state, description }: TfrRow,
  now: number,
): Notam {
  const place = description.replace(/,\s*(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day, .*/s, '').trim();
  return {
    id: notam_id,
    location: facility,
    state,
    title: place ? `${type}: ${place}` : type,
    text: `${description || type}. The FAA lists this TFR, but its details could not be read. (INCMPL)`,
    issuedAt: toInstant(now),
    startAt: toInstant(now),
    endAt: null,
    endIsEstimate: false,
    isTfr: true,
    shape: null,
    source: 'internet',
  };
}
