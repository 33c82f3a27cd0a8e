import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { latLonSchema } from '@/models/geo';
import { notamSchema } from '@/models/weather';
import { isTfrText, notamIdentity, readNotamTime } from '@/utils/weather/readNotam';
import { toInstant } from '@/utils/weather/reportTime';
import { hasEnded } from '@/utils/weather/schedule';
import { recordParser, type XmlLayout, type XmlRecord } from '../feeds/xmlRecords';

export const nmsNoticeSchema = z.object({
  /** The NMS's own key. Notices' numbers are reused. */
  key: z.string(),
  icaoLocation: z.string().nullable(),
  place: latLonSchema.nullable(),
  notam: notamSchema,
});
export type NmsNotice = z.infer<typeof nmsNoticeSchema>;

interface NmsMessage {
  notice: NmsNotice;
  isCancelled: boolean;
}

const MESSAGE = 'AIXMBasicMessage';
const FIELDS = [
  'series',
  'number',
  'year',
  'issued',
  'location',
  'icaoLocation',
  'accountId',
  'effectiveStart',
  'effectiveEnd',
  'text',
  'simpleText',
  'pos',
  'canceled',
] as const;
type Field = (typeof FIELDS)[number];

/** `!FDC 6/8279 FDC CANCEL 6/8279 GPT` withdraws notice 6/8279 of GPT. */
const CANCELLATION = /^!\S+ \S+ \S+ CANCEL (\d+\/\d+)\s+(\w+)/;

const UNREAD_TEXT = 'The FAA has a NOTAM here whose text could not be read. (INCMPL)';

function toNotice(key: string, fields: XmlRecord<Field>, now: number): NmsNotice | null {
  const { series = '', number = '?', year = '', effectiveEnd } = fields;
  const hasSimpleText = fields.simpleText && fields.simpleText.trim() !== 'NOT AVAILABLE';
  const given = hasSimpleText ? fields.simpleText : fields.text;
  const text = given?.replaceAll('\r', '').trim() ?? UNREAD_TEXT;
  const heading = notamIdentity(text);
  // The heading comes before the account, which may be a flight service station or "FDC".
  const location = (
    fields.location ??
    heading?.location ??
    fields.accountId ??
    fields.icaoLocation
  )?.trim();
  if (!location) return null;

  const startAt = readNotamTime(fields.effectiveStart);
  const issuedAt = Date.parse(fields.issued ?? '') || (startAt ?? now);
  const endAt = readNotamTime(effectiveEnd);
  const [lat, lon] = (fields.pos ?? '').split(' ').map(parseFloat);
  return {
    key,
    icaoLocation: fields.icaoLocation ?? null,
    place: latLonSchema.safeParse({ lat, lon }).data ?? null,
    notam: {
      id: heading?.id ?? `${location} ${series}${number}/${year.slice(2)}`,
      location,
      title: null,
      text,
      issuedAt: toInstant(issuedAt),
      startAt: toInstant(startAt ?? issuedAt),
      endAt: endAt === null ? null : toInstant(endAt),
      endIsEstimate: effectiveEnd?.endsWith('EST') ?? false,
      isTfr: isTfrText(text),
      shape: null,
      source: 'internet',
    },
  };
}

/** Collects messages from the bulk file or from single updates, and the time that the file gives. */
export function aixmReader(
  now: number,
  held: NmsNotice[] = [],
): XmlLayout<Field> & { messages: NmsMessage[]; madeAt(): number } {
  const messages: NmsMessage[] = [];
  const known = new Map(held.map((notice) => [notice.key, notice]));
  let key = '';
  let madeAt = NaN;
  return {
    messages,
    madeAt: () => madeAt,
    record: MESSAGE,
    fields: FIELDS,
    onOpen(name, attributes) {
      if (name === 'FeatureCollection') madeAt = Date.parse(attributes.timeStamp);
      if (name !== MESSAGE) return;
      const [, id = ''] = Object.entries(attributes).find(([label]) => label.endsWith(':id')) ?? [];
      key = structuredClone(id);
    },
    onRecord(fields) {
      const read = toNotice(key, fields, now);
      // Most of a day's load is already held, and a second copy would double the memory.
      const notice = isDeepStrictEqual(read, known.get(key)) ? known.get(key) : read;
      if (notice) messages.push({ notice, isCancelled: fields.canceled !== undefined });
    },
  };
}

/** A document that is not XML leaves a notice that says so, where it names a place. */
export function readChanges(
  documents: string[],
  now: number,
): { messages: NmsMessage[]; unread: number } {
  const reader = aixmReader(now);
  let unread = 0;
  for (const xml of documents) {
    try {
      recordParser(reader).write(xml).close();
    } catch {
      unread++;
      const location = /\b(?:location|accountId)>(\w+)</.exec(xml)?.[1];
      const notice = toNotice(`unread ${location}`, { location }, now);
      if (notice) reader.messages.push({ notice, isCancelled: false });
    }
  }
  return { messages: reader.messages, unread };
}

/** The notices in force after these messages, which may repeat ones already applied. */
export function applyMessages(held: NmsNotice[], messages: NmsMessage[], now: number): NmsNotice[] {
  const notices = new Map(held.map((notice) => [notice.key, notice]));
  const cancelledKeys = new Set<string>();
  const cancelledAt = new Map<string, string>();

  for (const { isCancelled, notice } of messages) {
    const { text, issuedAt } = notice.notam;
    const target = CANCELLATION.exec(text)?.slice(1).join();
    if (target && issuedAt > (cancelledAt.get(target) ?? '')) cancelledAt.set(target, issuedAt);
    if (target || isCancelled) cancelledKeys.add(notice.key);
    else notices.set(notice.key, notice);
  }
  return [...notices.values()].filter(
    ({ key, notam }) =>
      !cancelledKeys.has(key) &&
      notam.issuedAt > (cancelledAt.get([notam.id, notam.location].join()) ?? '') &&
      !hasEnded(notam, now),
  );
}
