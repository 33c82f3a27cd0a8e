import { SAMPLE_TALKERS } from '../../dev/fakes/links/sampleTalkers';
import { fixAt } from './fakePorts';

export const SAMPLE_STREAM_TIME = '2027-01-07T18:00:00Z';

/** What one of the dev build's devices says in three seconds, as a recording of it would hold. */
export function sampleStream(kind: 'adsb' | 'gps' | 'sim') {
  const talk = SAMPLE_TALKERS[kind]();
  const pieces = [0, 1000, 2000].flatMap((ms) =>
    talk(
      fixAt(47.6, -122.4, {
        groundSpeedKt: 110,
        trackDeg: 135,
        at: Date.parse(SAMPLE_STREAM_TIME) + ms,
      }),
    ),
  );
  return Buffer.concat(
    kind === 'sim' ? pieces.flatMap((line) => [line, Buffer.from('\n')]) : pieces,
  );
}
