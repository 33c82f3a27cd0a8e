import { createReadStream, existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import StreamZip from 'node-stream-zip';
import { errorMessage } from '@/utils/errorMessage';

type Open = () => Promise<NodeJS.ReadableStream>;

export interface InputFile {
  /** Without its folders, and without ".gz". */
  name: string;
  open: Open;
}

function inputFile(path: string, open: Open): InputFile {
  const name = basename(path).replace(/\.gz$/i, '');
  if (name === basename(path)) return { name, open };
  // A failure destroys the last stream with its error, which is where the reader hears of it.
  return { name, open: async () => pipeline(await open(), createGunzip(), () => {}) };
}

const diskFile = (path: string): InputFile => inputFile(path, async () => createReadStream(path));

// macOS puts a "._" twin beside each file that it zips.
const isVisible = ({ name }: InputFile): boolean => !name.startsWith('.');

/** Lends the files of a zip or of a folder and its subfolders, or one file. Any may be gzipped. */
export async function withInputs<Result>(
  path: string,
  use: (files: InputFile[]) => Promise<Result>,
  { recursive = true } = {},
): Promise<Result> {
  if (!existsSync(path)) throw new Error(`${path} does not exist`);
  if ((await stat(path)).isDirectory()) {
    const paths = (await readdir(path, { recursive, withFileTypes: true }))
      .filter((entry) => !entry.isDirectory())
      .map((entry) => join(entry.parentPath, entry.name));
    return use(paths.sort().map(diskFile).filter(isVisible));
  }
  if (!/\.zip$/i.test(path)) return use([diskFile(path)]);

  // The FAA's zips may name members with backslashes. No name is ever used as a path to write to.
  const zip = new StreamZip.async({ file: path, skipEntryNameValidation: true });
  const entries = await zip.entries().catch((cause: unknown) => {
    throw new Error(`${path} is not a readable zip: ${errorMessage(cause)}`, { cause });
  });
  try {
    const files = Object.values(entries)
      .filter((entry) => entry.isFile)
      .map((entry) => inputFile(entry.name.replaceAll('\\', '/'), () => zip.stream(entry)));
    return await use(files.filter(isVisible));
  } finally {
    await zip.close();
  }
}

/** The one file of that name, in any letter case. Two are refused, since either could be stale. */
export function findInput(files: InputFile[], name: string | RegExp): InputFile | undefined {
  const [file, twin] = files.filter((other) =>
    typeof name === 'string'
      ? other.name.toLowerCase() === name.toLowerCase()
      : name.test(other.name),
  );
  if (twin) throw new Error(`Both ${file.name} and ${twin.name} were found: keep only one`);
  return file;
}

export async function readInput({ name, open }: InputFile): Promise<Buffer> {
  try {
    return await buffer(await open());
  } catch (cause) {
    throw new Error(`${name}: ${errorMessage(cause)}`, { cause });
  }
}
