import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { parseISO } from 'date-fns/parseISO';
import { errorMessage } from '@/utils/errorMessage';
import { formatCount } from '@/utils/format';
import { runCommand } from '../../backend/runCommand';
import { decodeRecording } from './decodeRecording';
import { exitWhenOutputCloses } from './output';
import { readRecording, type RecordedPart } from './recordingFile';

const WRITE_CHARACTERS = 1 << 16;

/** A time with no zone is UTC, as everything that a receiver sends is. */
function parseTime(typed: string): number {
  const text = typed.trim().toUpperCase();
  // From noon, every time of day in the recording falls on the day that was named.
  const withTime = /[T ]/.test(text) ? text : `${text}T12:00`;
  const at = parseISO(/[T ].*[Z+-]/.test(withTime) ? withTime : `${withTime}Z`).getTime();
  if (Number.isNaN(at)) throw new Error(`--at needs a time like 2018-03-03T18:12Z, not "${typed}"`);
  return at;
}

async function open(path: string): Promise<RecordedPart[]> {
  try {
    return readRecording(new Uint8Array(await readFile(path)));
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${errorMessage(error)}`);
  }
}

async function decode(path: string, { at }: { at?: string }): Promise<void> {
  const recordedAt = at === undefined ? Date.now() : parseTime(at);
  let lines = '';
  const { good, damaged } = decodeRecording(await open(path), recordedAt, (record) => {
    lines += `${JSON.stringify(record)}\n`;
    if (lines.length < WRITE_CHARACTERS) return;
    process.stdout.write(lines);
    lines = '';
  });
  if (good === 0) throw new Error(`${path} holds no GDL90, NMEA or simulator message`);
  process.stdout.write(lines);
  console.error(
    `${formatCount(good, 'message')} read, ${formatCount(damaged, 'damaged one')} dropped`,
  );
}

exitWhenOutputCloses();
runCommand(() =>
  new Command('npm run decode --')
    .description('Runs a recording through the app’s decoders, and prints one JSON line per record')
    .argument('<recording>', 'GDL90, NMEA, simulator output or dump978 lines, plain or gzipped')
    .option(
      '--at <time>',
      'when it was recorded, in ISO 8601, since GDL90 has no dates (default: now)',
    )
    .action(decode)
    .parseAsync(),
);
