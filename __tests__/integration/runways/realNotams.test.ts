import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { notamsOfPlate } from '@/services/plates/plateNotams';
import { readClosure } from '@/services/runways/readClosure';
import { groupNotams, notamBody } from '@/utils/weather/notamGroups';
import { readNotam } from '@/utils/weather/readNotam';
import { readMetafile } from '../../../backend/pipeline/plates/metafile';
import { proceduresOf } from '../../../backend/pipeline/plates/procedures';
import { describeOnRealData, realData } from '../../support/realData';

const RECEIPT = { source: 'internet', receivedAt: Date.parse('2026-10-15T18:00:00Z') } as const;

describeOnRealData('the production NOTAMs of 15 October 2026', () => {
  let notams;
  beforeAll(() => {
    const file = readFileSync(realData('feeds/notam/production-texts_2026-10-15.jsonl.gz'));
    const lines = gunzipSync(file).toString().trim().split('\n');
    notams = lines.flatMap((line) => readNotam(JSON.parse(line), RECEIPT) ?? []);
  });
  const startingWith = (start: RegExp) => notams.filter((notam) => start.test(notamBody(notam)));

  test('procedure notices find their plates, even in an index two years older', async () => {
    const { airports } = await readMetafile(
      realData('procedures/index/d-tpp_Metafile-2413.xml.gz'),
    );
    const plates = new Map(airports.map((airport) => [airport.faaId, proceduresOf(airport)]));
    const notices = new Map(groupNotams(notams)).get('Procedures');
    const named = (notam) =>
      (plates.get(notam.location) ?? []).filter((plate) => notamsOfPlate([notam], plate)[0]);
    const matched = notices.filter((notam) => named(notam).length > 0);
    expect(matched.length / notices.length).toBeGreaterThan(0.9);

    const wrongRunways = matched.flatMap((notam) =>
      named(notam).filter(
        ({ runway }) => runway && !RegExp(`\\b0?${runway}\\b`).test(notamBody(notam)),
      ),
    );
    expect(wrongRunways).toEqual([]);
  });

  test('every runway closure is read, but those that leave a light airplane its landing', () => {
    const closures = startingWith(/^RWY .*\bCLSD\b/);
    const unread = closures.filter((notam) => !readClosure(notam));
    expect(unread.map(notamBody).filter((body) => !/TO (TGL|ACFT WINGSPAN)/.test(body))).toEqual(
      [],
    );
    const certain = closures.filter((notam) => readClosure(notam)?.isCertain);
    expect(certain.length / closures.length).toBeGreaterThan(0.85);
  });

  test('no other notice closes a runway, though taxiway closures name them', () => {
    expect(startingWith(/^TWY .*RWY .*CLSD/).length).toBeGreaterThan(300);
    expect(startingWith(/^(?!RWY|AD AP CLSD|AERODROME CL)/).filter(readClosure)).toEqual([]);
  });
});
