import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { errorMessage } from '@/utils/errorMessage';
import { readInput, withInputs, type InputFile } from '../inputs';

const TIFF = /\.tiff?$/i;
const MOST_UNZIPPED_BYTES = 2.5e9;

/** A GeoTIFF on disk or in a zip. */
export interface SheetSource {
  name: string;
  /** The FAA's `.htm` for it, or '' if there is none. */
  metadata: string;
  /** Its path, once it has been unzipped into the scratch folder if need be. */
  place(scratch: string): Promise<string>;
}

export const stemOf = (fileName: string): string => fileName.replace(TIFF, '');

// A VFR sheet's is "Seattle SEC.htm" and an IFR sheet's is "ENR_L01_tif.htm".
const describes = (page: string, tiff: string): boolean =>
  /^(.*?)(_tif)?\.html?$/.exec(page.toLowerCase())?.[1] === stemOf(tiff).toLowerCase();

async function unzip(file: InputFile, scratch: string): Promise<string> {
  const path = join(scratch, `${randomUUID()}.tif`);
  async function* limited(chunks: AsyncIterable<Buffer | string>): AsyncIterable<Buffer | string> {
    let size = 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > MOST_UNZIPPED_BYTES) throw new Error(`it is over ${MOST_UNZIPPED_BYTES / 1e9} GB`);
      yield chunk;
    }
  }
  try {
    await pipeline(await file.open(), limited, createWriteStream(path));
  } catch (cause) {
    throw new Error(`${file.name} cannot be unzipped: ${errorMessage(cause)}`, { cause });
  }
  return path;
}

async function zipped(tiff: InputFile, files: InputFile[]): Promise<SheetSource> {
  const page = files.find(({ name }) => describes(name, tiff.name));
  return {
    name: tiff.name,
    metadata: page ? (await readInput(page)).toString() : '',
    place: (scratch) => unzip(tiff, scratch),
  };
}

async function onDisk(path: string): Promise<SheetSource> {
  const name = basename(path);
  const page = (await readdir(dirname(path))).find((other) => describes(other, name));
  return {
    name,
    metadata: page ? await readFile(join(dirname(path), page), 'utf8') : '',
    place: async () => path,
  };
}

/** Lends the TIFFs of a zip, or the one file that is named. */
export function withSheetSources<Outcome>(
  path: string,
  use: (sources: SheetSource[]) => Promise<Outcome>,
): Promise<Outcome> {
  return withInputs(path, async (files) => {
    if (!/\.zip$/i.test(path)) return use([await onDisk(path)]);
    const tiffs = files.filter(({ name }) => TIFF.test(name));
    return use(await Promise.all(tiffs.map((tiff) => zipped(tiff, files))));
  });
}
