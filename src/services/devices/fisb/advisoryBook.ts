import type { Advisory, Hazard } from '@/models/advisories';
import { keepRecent } from '@/utils/keepRecent';
import { advisoryShape } from '@/utils/weather/advisoryShape';
import { gairmet } from '@/utils/weather/gairmet';
import { type AdvisoryFields, readAdvisory } from '@/utils/weather/readAdvisory';
import type { DecoderListener } from '../decoding';
import { overlayAreas } from './overlayAreas';
import type { Overlay } from './overlays';
import { overlaysByReport, reportKey, type TwgoRecord } from './twgo';

/** Convective SIGMETs travel with the others. */
export type AdvisoryProduct = AdvisoryFields['kind'] | 'gairmet';

interface Entry {
  text: string | null;
  overlays: Overlay[];
  /** One for each of its areas. */
  advisories: Advisory[];
}

type Extent = Pick<Advisory, 'shape'> & Record<'floorFt' | 'ceilingFt', number | null>;

const MAX_ENTRIES = 1000;
const NOT_DRAWN: Extent = { shape: null, floorFt: null, ceilingFt: null };

/** By a G-AIRMET's element number. */
const GAIRMET_ELEMENTS: (Hazard | null)[] = [
  null,
  'turbulence',
  'windShear',
  'surfaceWind',
  'icing',
  'freezingLevel',
  'ifr',
  'mountains',
];
/** By the bits of its qualifier, lowest first. */
const CAUSES = ['PCPN', 'BR', 'FG', 'HZ', 'FU', 'BLSN', 'CLDS', 'DU', 'VA'];

function extentsOf(overlays: Overlay[], now: number): Extent[] {
  return overlayAreas(overlays, now).map(({ geometry, properties: { floor, ceiling } }) => ({
    shape: geometry,
    floorFt: floor?.reference === 'MSL' ? floor.feet : 0,
    ceilingFt: ceiling?.reference === 'MSL' ? ceiling.feet : null,
  }));
}

/** A freezing level at one height is a contour, though a closed one is sent as a polygon. */
function contourOf(overlays: Overlay[]): Extent[] | null {
  // A long line runs on into the next record, which repeats its last point.
  const points = overlays.flatMap(({ vertices, line }, index) => [
    ...vertices,
    ...line.slice(index && 1),
  ]);
  const feet = points[0]?.feet ?? null;
  if (points.some((point) => point.feet !== feet)) return null;
  const shape = advisoryShape(
    points.map(({ lon, lat }) => [lon, lat]),
    true,
  );
  return [{ shape, floorFt: feet, ceilingFt: feet }];
}

function gairmetsOf(overlays: Overlay[], issuedAt: number, now: number): Advisory[] {
  if (overlays.length === 0) return [];
  const [{ element, qualifier, startAt }] = overlays;
  const hazard = GAIRMET_ELEMENTS[element] ?? null;
  const causes = CAUSES.filter((_, bit) => qualifier & (1 << bit)).join('/');
  const remarks = causes && `DUE TO ${causes}`;
  const extents = (hazard === 'freezingLevel' && contourOf(overlays)) || extentsOf(overlays, now);
  return extents.map((extent) =>
    gairmet({ ...extent, hazard, issuedAt, validAt: startAt ?? issuedAt, remarks, source: 'adsb' }),
  );
}

function wordedOf(
  kind: AdvisoryFields['kind'],
  { text, overlays }: Entry,
  now: number,
): Advisory[] {
  if (!text) return [];
  const { startAt, endAt } = overlays[0] ?? {};
  const extents = extentsOf(overlays, now);
  return (extents.length > 0 ? extents : [NOT_DRAWN]).flatMap((extent, index) => {
    const read = readAdvisory(
      text,
      { ...extent, kind, startAt, endAt },
      { source: 'adsb', receivedAt: now },
    );
    return read ? { ...read, id: index > 0 ? `${read.id} ${index}` : read.id } : [];
  });
}

/** Joins each advisory's text to its outline, and follows its repeats and its cancellation. */
export function createAdvisoryBook(
  listener: DecoderListener,
): (product: AdvisoryProduct, records: TwgoRecord[], issuedAt: number) => void {
  const entries = new Map<string, Entry>();

  return (product, records, issuedAt) => {
    function update(report: string, changes: Partial<Entry> | null): void {
      const key = `${product} ${report}`;
      const entry = { text: null, overlays: [], advisories: [], ...entries.get(key), ...changes };
      if (changes) {
        const now = listener.now();
        entry.advisories =
          product === 'gairmet'
            ? gairmetsOf(entry.overlays, issuedAt, now)
            : wordedOf(product, entry, now);
      }
      keepRecent(entries, key, entry, MAX_ENTRIES);
      for (const advisory of entry.advisories) listener.onAdvisory?.(advisory);
    }

    function cancel(report: string): void {
      const key = `${product} ${report}`;
      for (const { id } of entries.get(key)?.advisories ?? []) listener.onAdvisoryCancelled?.(id);
      entries.delete(key);
    }

    for (const record of records) {
      if ('overlay' in record) continue;
      const report = reportKey(record);
      const isNew = record.text && record.text !== entries.get(`${product} ${report}`)?.text;
      if (record.active) update(report, isNew ? { text: record.text } : null);
      else cancel(report);
    }
    overlaysByReport(records).forEach((overlays, report) => {
      if (overlays.every(({ cancelled }) => cancelled)) cancel(report);
      else update(report, { overlays });
    });
  };
}
