import { createReadStream, existsSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import { toInstant } from '@/utils/weather/reportTime';
import { confirmByAge } from '../feeds/confirmation';
import type { Snapshot } from '../feeds/snapshotFile';
import { readGzippedXml } from '../feeds/xmlRecords';
import { aixmReader, applyMessages, type NmsNotice, readChanges } from './aixm';
import { LOOK_BACK_MS } from './nmsApi';

export type NmsList = Snapshot<NmsNotice> & { problem?: string };

const OVERLAP_MS = 10 * MINUTE_MS;
/** Hundreds of NOTAMs are issued in an hour. */
const QUIET_MS = 2 * HOUR_MS;

const wantedFrom = ({ confirmedAt, partialAt }: NmsList): number =>
  (partialAt ?? confirmedAt ?? 0) - OVERLAP_MS;

export const changesFrom = (list: NmsList, now: number): number =>
  Math.max(wantedFrom(list), now - LOOK_BACK_MS);

/** Whether the changes that the FAA still offers are all that the list lacks. */
export const canCatchUp = (list: NmsList, now: number): boolean =>
  list.partialAt === undefined && changesFrom(list, now) === wantedFrom(list);

/** The list as of the bulk file on disk. A file that is cut off gives a partial list. */
export async function withBulkFile(held: NmsList, path: string, now: number): Promise<NmsList> {
  if (!existsSync(path)) return held;
  const file = aixmReader(now, held.items);
  const isWhole = await readGzippedXml(createReadStream(path), file).then(
    () => file.messages.length > 0,
    () => false,
  );
  const madeAt = Math.min(file.madeAt() || now, now);
  if (madeAt < now - LOOK_BACK_MS && held.items.length > 0)
    return { problem: `The bulk NOTAM file dates from ${toInstant(madeAt)}`, ...held };
  if (isWhole) {
    const later = held.items.filter(({ notam }) => Date.parse(notam.issuedAt) > madeAt);
    return { items: applyMessages(later, file.messages, madeAt), confirmedAt: madeAt };
  }
  const cutOff = { problem: 'The bulk NOTAM file is cut off or empty', ...held };
  if (canCatchUp(held, now) || file.messages.length === 0) return cutOff;
  const partialAt = Math.min(madeAt, changesFrom(held, now));
  return { ...cutOff, items: applyMessages(held.items, file.messages, madeAt), partialAt };
}

/** The list after the documents that were asked for with `changesFrom`. */
export function withChanges(held: NmsList, documents: string[], now: number): NmsList {
  const { messages, unread } = readChanges(documents, now);
  const issued = [...held.items, ...messages.map(({ notice }) => notice)].map(({ notam }) =>
    Date.parse(notam.issuedAt),
  );
  const { confirmedAt, problem } = confirmByAge(issued, QUIET_MS, now);
  // Notices end by the source's time, so that a clock that is far ahead removes none.
  const items = applyMessages(held.items, messages, confirmedAt);
  const times = canCatchUp(held, now)
    ? { confirmedAt }
    : { confirmedAt: held.confirmedAt, partialAt: confirmedAt };
  const unreadProblem = unread > 0 ? `${unread} of the changes could not be read` : undefined;
  return { items, ...times, problem: problem ?? unreadProblem ?? held.problem };
}
