import { writeFileSync } from 'node:fs';

const RATE_HZ = 8000;
const NOTES_HZ = [880, 1320];
const NOTE_S = 0.11;
// As long as the longest speech: other audio is ducked only while this plays.
const LENGTH_S = 10;

const samples = Int16Array.from({ length: RATE_HZ * LENGTH_S }, (_, index) => {
  const notes = index / RATE_HZ / NOTE_S;
  const pitchHz = NOTES_HZ[Math.floor(notes)] ?? 0;
  const swell = Math.sin(Math.PI * Math.sqrt(notes % 1));
  return 16_000 * swell * Math.sin((2 * Math.PI * pitchHz * index) / RATE_HZ);
});

/** The header of a WAV file of one channel in 16 bits. */
const header = Buffer.from('RIFF....WAVEfmt ....................data....');
header.writeUInt32LE(36 + samples.byteLength, 4);
[16, 0x1_0001, RATE_HZ, RATE_HZ * 2, 0x10_0002].forEach((word, index) =>
  header.writeUInt32LE(word, 16 + 4 * index),
);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync('assets/chime.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));
