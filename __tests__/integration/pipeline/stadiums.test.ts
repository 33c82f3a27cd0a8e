import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stadiumsPart } from '../../../backend/pipeline/database/parts/stadiums';
import { scratchFolder } from '../../support/commands';
import { describeOnRealData, realData } from '../../support/realData';

describeOnRealData('the FAA’s stadiums', () => {
  let folder;
  beforeAll(() => void (folder = scratchFolder()));
  afterAll(() => folder.remove());

  const read = async (path: string) => (await stadiumsPart.read(path)).tables.stadiums;
  function readChanged(change: (text: string) => string) {
    const text = readFileSync(realData('airspace/Stadiums.seattle.geojson'), 'utf8');
    writeFileSync(join(folder.path, 'stadiums.json'), change(text));
    return read(folder.path);
  }

  test('are read from among the airspace exports, at the places that their text gives', async () => {
    const stadiums = await read(realData('airspace'));
    expect(stadiums).toHaveLength(3);
    // 47-35-29.29N 122-19-56.46W.
    expect(stadiums[0]).toMatchObject({
      name: 'T-Mobile Park',
      lat: expect.closeTo(47.59147, 4),
      lon: expect.closeTo(-122.33235, 4),
    });
    expect(await readChanged((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(stadiums);
  });

  test('leave out one that has closed', async () => {
    expect(await readChanged((text) => text.replace('"Open"', '"Closed"'))).toHaveLength(2);
  });

  test.each([
    ['cut short', (text) => text.slice(0, 900)],
    ['coordinates', (text) => text.replace('-122.332', '-13617976.')],
    [
      'exceededTransferLimit',
      (text) => text.replace('{', '{"properties":{"exceededTransferLimit":true},'),
    ],
  ])('are refused with the cause: %s', async (cause, change) => {
    await expect(readChanged(change)).rejects.toThrow(cause);
  });
});
