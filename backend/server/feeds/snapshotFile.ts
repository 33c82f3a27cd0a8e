import { createHash } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z, type ZodType } from 'zod';

export interface Snapshot<Item> {
  items: Item[];
  /** When the source last confirmed the whole list, in epoch milliseconds. */
  confirmedAt: number | null;
  /** Set while the list is known to lack items: when the part that is held was up to date. */
  partialAt?: number;
}

// JSON lines, so that a large list is never one string: a heading, one item a line, and the
// SHA-256 of those lines. Version 1 has no checksum.
const VERSION = 2;
const LINES_PER_WRITE = 500;

const headingSchema = z.object({
  version: z.literal([1, VERSION]),
  confirmedAt: z.number().nullable(),
  partialAt: z.number().optional(),
  count: z.number(),
});

function* linesOf({ items, ...times }: Snapshot<unknown>): Generator<string> {
  const hash = createHash('sha256');
  const hashed = (values: unknown[]): string => {
    const lines = values.map((value) => `${JSON.stringify(value)}\n`).join('');
    hash.update(lines);
    return lines;
  };
  yield hashed([{ version: VERSION, ...times, count: items.length }]);
  for (let start = 0; start < items.length; start += LINES_PER_WRITE) {
    yield hashed(items.slice(start, start + LINES_PER_WRITE));
  }
  yield `"${hash.digest('hex')}"\n`;
}

export async function saveSnapshot(path: string, snapshot: Snapshot<unknown>): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await pipeline(linesOf(snapshot), createWriteStream(`${path}.part`, { flush: true }));
  await rename(`${path}.part`, path);
}

/** Empty when there is no file. Rejects when there is one that is not as it was written. */
export async function loadSnapshot<Item>(
  path: string,
  itemSchema: ZodType<Item>,
): Promise<Snapshot<Item>> {
  if (!existsSync(path)) return { items: [], confirmedAt: null };
  const hash = createHash('sha256');
  const items: Item[] = [];
  let heading: z.infer<typeof headingSchema> | undefined;
  let checksum: unknown;
  const file = await open(path);
  try {
    for await (const line of file.readLines()) {
      if (!heading) heading = headingSchema.parse(JSON.parse(line));
      else if (items.length < heading.count) items.push(itemSchema.parse(JSON.parse(line)));
      else checksum = JSON.parse(line);
      if (checksum === undefined) hash.update(`${line}\n`);
    }
    const { version, count, ...times } = headingSchema.parse(heading);
    const expected = version === 1 ? undefined : hash.digest('hex');
    if (count !== items.length || checksum !== expected) throw new Error();
    return { items, ...times };
  } catch (cause) {
    throw new Error(`${path} is damaged or of another version`, { cause });
  } finally {
    await file.close();
  }
}
