import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface Snapshot<Item> {
  items: Item[];
  /** When the source last vouched for the whole list, in epoch milliseconds. */
  confirmedAt: number | null;
}

// JSON lines, so that a large list is never one string: a heading, then one item a line.
const VERSION = 1;
const LINES_PER_WRITE = 500;

function* linesOf({ items, confirmedAt }: Snapshot<unknown>): Generator<string> {
  yield `${JSON.stringify({ version: VERSION, confirmedAt, count: items.length })}\n`;
  for (let start = 0; start < items.length; start += LINES_PER_WRITE) {
    const batch = items.slice(start, start + LINES_PER_WRITE);
    yield batch.map((item) => `${JSON.stringify(item)}\n`).join('');
  }
}

export async function saveSnapshot(path: string, snapshot: Snapshot<unknown>): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await pipeline(linesOf(snapshot), createWriteStream(`${path}.part`, { flush: true }));
  await rename(`${path}.part`, path);
}

/** Empty when there is no file. Rejects when there is one that cannot be read whole. */
export async function loadSnapshot<Item>(path: string): Promise<Snapshot<Item>> {
  if (!existsSync(path)) return { items: [], confirmedAt: null };
  let heading: { version: number; confirmedAt: number | null; count: number } | undefined;
  const items: Item[] = [];
  const file = await open(path);
  try {
    for await (const line of file.readLines()) {
      if (heading) items.push(JSON.parse(line));
      else heading = JSON.parse(line);
    }
    if (heading?.version !== VERSION || heading.count !== items.length) throw new Error();
    return { items, confirmedAt: heading.confirmedAt };
  } catch (cause) {
    throw new Error(`${path} is damaged or of another version`, { cause });
  } finally {
    await file.close();
  }
}
