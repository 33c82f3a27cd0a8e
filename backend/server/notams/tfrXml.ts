import { XMLParser } from 'fast-xml-parser';
import type { LonLatRing } from '@/models/geo';
import type { AltitudeLimit, Notam, TfrArea, TfrPeriod } from '@/models/weather';
import { readValidity } from '@/utils/weather/readNotam';
import { instantOrNull, toInstant } from '@/utils/weather/reportTime';
import { circleRing, shapeOf, tfrArea } from '@/utils/weather/tfrAreas';

type Fields = Record<string, string | undefined>;
type Boundary = { Avx?: Fields[] };

interface AreaGroup {
  aseTFRArea: Fields & { dayCode?: string[]; ScheduleGroup?: Fields[] };
  abdMergedArea?: Boundary;
  aseShapes?: { Abd?: Boundary }[];
}

type Notice = Fields & { NotUid: Fields; TfrNot?: { TFRAreaGroup?: AreaGroup[] } };

const LISTS = new Set(['TFRAreaGroup', 'ScheduleGroup', 'dayCode', 'aseShapes', 'Avx']);
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const parser = new XMLParser({
  parseTagValue: false,
  isArray: (name) => LISTS.has(name),
  stopNodes: ['*.txtDescrModern'],
});

/** Times have no suffix, and are UTC whatever zone the notice names. */
const readTime = (text: string | undefined): number | null => Date.parse(`${text}Z`) || null;

/** "081.435W". */
function readDegrees(text = ''): number {
  if (!/^\d{1,3}(\.\d+)?[NSEW]$/.test(text)) throw new Error(`"${text}" is not a coordinate`);
  return parseFloat(text) * (/[SW]$/.test(text) ? -1 : 1);
}

function readRing({ abdMergedArea, aseShapes = [] }: AreaGroup): LonLatRing {
  const definition = aseShapes.flatMap(({ Abd }) => Abd?.Avx ?? []);
  // The FAA's own outline of a circle lies slightly inside it.
  if (definition.length === 1) {
    const [{ codeType, geoLat, geoLong, valRadiusArc, uomRadiusArc }] = definition;
    if (codeType === 'CIR' && uomRadiusArc === 'NM' && Number(valRadiusArc) > 0)
      return circleRing(
        { lat: readDegrees(geoLat), lon: readDegrees(geoLong) },
        Number(valRadiusArc),
      );
  }
  return (abdMergedArea?.Avx ?? []).map(({ geoLat, geoLong }) => [
    readDegrees(geoLong),
    readDegrees(geoLat),
  ]);
}

function readLimit(area: Fields, side: 'Lower' | 'Upper'): AltitudeLimit | null {
  const value = parseFloat(area[`valDistVer${side}`] ?? '');
  if (Number.isNaN(value)) return null;
  if (area[`uomDistVer${side}`] === 'FL') return { feet: value * 100, reference: 'FL' };
  return { feet: value, reference: area[`codeDistVer${side}`] === 'HEI' ? 'AGL' : 'MSL' };
}

function readPeriod(period: Fields, dayCodes: string[], notice: Fields): TfrPeriod {
  // Only the clock part of a daily window means anything.
  const [fromMinute, toMinute] = [period.startTime, period.endTime].map((time = '') => {
    const [, hour, minute] = /T(\d\d):(\d\d)/.exec(time) ?? [];
    return Number(hour) * 60 + Number(minute);
  });
  const weekdays = dayCodes.map((code) => WEEKDAYS.indexOf(code));
  const isEveryDay = weekdays.length === 0 || weekdays.includes(-1);
  const ownTime = (name: string): string | null =>
    period[name] === notice[name] ? null : instantOrNull(readTime(period[name]));
  const repeats = period.isTimeSeparate === 'TRUE' && !Number.isNaN(fromMinute + toMinute);
  return {
    startAt: ownTime('dateEffective'),
    endAt: ownTime('dateExpire'),
    daily: repeats ? { fromMinute, toMinute, weekdays: isEveryDay ? null : weekdays } : null,
  };
}

function readArea(group: AreaGroup, notice: Fields): TfrArea {
  const area = group.aseTFRArea;
  const ring = readRing(group);
  // An area with no outline has placeholders for limits.
  return tfrArea(ring, {
    name: area.txtName || null,
    floor: ring.length > 0 ? readLimit(area, 'Lower') : null,
    ceiling: ring.length > 0 ? readLimit(area, 'Upper') : null,
    schedule: (area.ScheduleGroup ?? []).map((period) =>
      readPeriod(period, area.dayCode ?? [], notice),
    ),
  });
}

/** What a `detail_*.xml` of tfr.faa.gov adds to its row of the list. Throws if it is not one. */
export function readTfrXml(
  xml: string,
): Pick<Notam, 'text' | 'issuedAt' | 'startAt' | 'endAt' | 'shape'> {
  const notice: Notice | undefined = parser.parse(xml, true)['XNOTAM-Update']?.Group?.Add?.Not;
  const issuedAt = readTime(notice?.NotUid?.dateIssued);
  const text = notice?.txtDescrUSNS;
  if (!notice || !issuedAt || !text) throw new Error('it is not a TFR');

  // Where the text and the fields disagree, the notice is shown for the longer span.
  const written = readValidity(text);
  const starts = [readTime(notice.dateEffective), written.startAt].filter((at) => at !== null);
  const endAt = readTime(notice.dateExpire);
  return {
    text,
    issuedAt: toInstant(issuedAt),
    startAt: toInstant(starts.length > 0 ? Math.min(...starts) : issuedAt),
    endAt: instantOrNull(endAt && Math.max(endAt, written.endAt ?? 0)),
    shape: shapeOf((notice.TfrNot?.TFRAreaGroup ?? []).map((group) => readArea(group, notice))),
  };
}
