import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { shortPlateName } from '@/services/plates/plateMarks';
import { describeOnRealData, realData } from '../../support/realData';

describeOnRealData('the national index of procedures', () => {
  test('no two procedures of one airport get the same label on their pins', () => {
    const index = gunzipSync(
      readFileSync(realData('raster/plates/index/d-tpp_Metafile-2203.xml.gz')),
    );
    const airports = String(index).split('<airport_name ');
    const twins = airports.flatMap((airport) => {
      const names = [...new Set(airport.match(/(?<=<chart_name>)[^<]+/g))];
      const labels = names.map((name) => shortPlateName({ airport: { ident: '' }, name }));
      return names.filter((_, at) => labels.indexOf(labels[at]) !== labels.lastIndexOf(labels[at]));
    });
    expect(airports.length).toBeGreaterThan(3000);
    expect(twins).toEqual([]);
  });
});
