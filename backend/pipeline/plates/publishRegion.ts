import type { PackageListing } from '@/models/packages';
import { errorMessage } from '@/utils/errorMessage';
import type { SurveyedAirport } from '../database/nasr/survey';
import { readInput, type InputFile } from '../inputs';
import { withProgress } from '../progress';
import type { PackageFacts } from '../publish';
import type { Workers } from '../workerPool';
import { assemblePlate, type StoredPage } from './assemblePlate';
import type { Procedure } from './procedures';
import type { RenderedPage, RenderTask } from './renderWorker';
import { publishPlateArchive } from './writePlateArchive';

export interface Entry {
  procedure: Procedure;
  icaoId: string | null;
  airport: SurveyedAirport | undefined;
  /** One for each of the procedure's PDFs; undefined where it was not supplied. */
  files: (InputFile | undefined)[];
}

/** What became of one PDF. */
export interface Outcome {
  pages: number;
  georeferenced: number;
  failure?: string;
  noPosition?: string;
}

export interface Build {
  out: string;
  workers: Workers<RenderTask, RenderedPage[]>;
  outcomes: Map<InputFile, Outcome>;
}

class NothingReadable extends Error {}

/** Keeps `ahead` jobs under way and yields in order, so that the same input gives the same package. */
async function* inOrder<Item, Result>(
  items: Iterable<Item>,
  ahead: number,
  start: (item: Item) => Promise<Result>,
): AsyncGenerator<Result> {
  const started: Promise<Result>[] = [];
  for (const item of items) {
    if (started.push(start(item)) > ahead) yield started.shift()!;
  }
  yield* started;
}

/** Null where not one of its PDFs could be read. */
export async function publishRegion(
  { out, workers, outcomes }: Build,
  facts: Omit<PackageFacts, 'format'>,
  entries: Entry[],
): Promise<PackageListing | null> {
  const users = new Map<InputFile, Entry>();
  for (const entry of entries) {
    for (const file of entry.files) if (file && !users.has(file)) users.set(file, entry);
  }

  async function render([file, { procedure, airport, files }]: [InputFile, Entry]): Promise<
    [InputFile, RenderedPage[]?]
  > {
    const title = `${file.name} (${procedure.airportIdent} ${procedure.name})`;
    try {
      const pages = await workers.run({
        pdf: await readInput(file),
        category: procedure.category,
        airport,
      });
      // A continuation page is only text, so it is not reported for having no position.
      const reason = file === files[0] ? pages[0].reason : undefined;
      outcomes.set(file, {
        pages: pages.length,
        georeferenced: pages.filter(({ placement }) => placement).length,
        noPosition: reason && `${title}: ${reason}`,
      });
      return [file, pages];
    } catch (error) {
      outcomes.set(file, {
        pages: 0,
        georeferenced: 0,
        failure: `${title}: ${errorMessage(error)}`,
      });
      return [file];
    }
  }

  const published = withProgress(`${facts.region} ${facts.kind}`, users.size, (advance) =>
    publishPlateArchive(out, facts, async (addImage) => {
      const stored = new Map<InputFile | undefined, StoredPage[]>();
      const store = ({ png, headings, reason: _, ...page }: RenderedPage): StoredPage => ({
        page: { ...page, imagePath: addImage(png) },
        headings,
      });
      // A file of minimums takes as long to draw as dozens of plates, so others are drawn meanwhile.
      for await (const [file, pages] of inOrder(users, 32 * workers.threads, render)) {
        if (pages) stored.set(file, pages.map(store));
        advance();
      }
      if (stored.size === 0) throw new NothingReadable();
      return entries.map(({ procedure, files, icaoId }) =>
        assemblePlate(
          procedure,
          files.map((file) => stored.get(file)),
          icaoId,
        ),
      );
    }),
  );
  return published.catch((error: unknown) => {
    if (error instanceof NothingReadable) return null;
    throw error;
  });
}
