import fc from 'fast-check';
import { modelWindsReport } from '@/utils/weather/windsAloft';
import { weatherReportSchema } from '@/models/weather';
import { readTfrXml } from '../../../backend/server/notams/tfrXml';
import { readModelForecast } from '../../../backend/server/weather/modelWinds';
import { gfsFile, tfrDetail } from '../../support/feedFiles';

test('a GRIB file with a damaged byte is refused when read, or else serves a valid report', () => {
  const place = { lat: 47, lon: -122 };
  fc.assert(
    fc.property(
      fc.nat(gfsFile(6).length - 1),
      fc.constantFrom(0, 1, 0x7f, 0xff),
      (offset, value) => {
        const file = gfsFile(6).fill(value, offset, offset + 1);
        let forecast;
        try {
          forecast = readModelForecast(file);
        } catch {
          return;
        }
        const report = modelWindsReport({
          ...forecast,
          stationId: 'KSEA',
          place,
          confirmedAt: 0,
          winds: forecast.windsAt(place),
        });
        expect(weatherReportSchema.parse(report).raw).not.toMatch(/NaN|Infinity/);
      },
    ),
    {
      seed: 6,
      numRuns: 1500,
      examples: [
        [28, 0xff],
        [127, 0xff],
      ],
    },
  );
});

test('a TFR reads the same with no BOM, indented, or with Windows line ends, and not at all when cut', () => {
  const xml = tfrDetail('7/1000');
  for (const variant of [xml.slice(1), xml.replaceAll('><', '>\r\n  <')])
    expect(readTfrXml(variant)).toEqual(readTfrXml(xml));
  for (let length = 0; length < xml.length; length += 7)
    expect(() => readTfrXml(xml.slice(0, length))).toThrow();
});
