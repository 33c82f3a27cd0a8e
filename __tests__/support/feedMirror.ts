import { readdirSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { loopbackServer } from './commands';
import {
  advisoryList,
  aixmBulk,
  aixmMessage,
  bulkFile,
  gairmetFile,
  gfsFile,
  tfrDetail,
  tfrList,
} from './feedFiles';
import { mosaicFile } from './mosaics';
import { realData } from './realData';

export type Served =
  string | Buffer | ((request: IncomingMessage, response: ServerResponse) => unknown);

export const PATHS = {
  metars: '/aviationweather.gov/data/cache/metars.cache.xml.gz',
  tafs: '/aviationweather.gov/data/cache/tafs.cache.xml.gz',
  pireps: '/aviationweather.gov/data/cache/aircraftreports.cache.xml.gz',
  winds: '/nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl',
  sigmets: '/aviationweather.gov/api/data/airsigmet',
  cwas: '/aviationweather.gov/api/data/cwa',
  gairmets: '/aviationweather.gov/data/cache/gairmets.cache.xml.gz',
  radar:
    '/mrms.ncep.noaa.gov/2D/MergedReflectivityQCComposite/MRMS_MergedReflectivityQCComposite.latest.grib2.gz',
  tfrs: '/tfr.faa.gov/tfrapi/exportTfrList',
  token: '/api-nms.aim.faa.gov/v1/auth/token',
  bulkLink: '/api-nms.aim.faa.gov/nmsapi/v1/notams/il',
  bulk: '/files.example/il.xml.gz',
  updates: '/api-nms.aim.faa.gov/nmsapi/v1/notams',
};
export const detailPath = (id: string) =>
  `/tfr.faa.gov/download/detail_${id.replace('/', '_')}.xml`;

export const CREDENTIALS = { NMS_CLIENT_ID: 'id', NMS_CLIENT_SECRET: 'secret' };
export const updatesBody = (aixm: string[]) =>
  JSON.stringify({ status: 'Success', data: { aixm } });

const NMS = {
  [PATHS.token]: JSON.stringify({ access_token: 'token', expires_in: '1799' }),
  [PATHS.bulkLink]: JSON.stringify({
    status: 'Success',
    data: { url: `https:/${PATHS.bulk}?signature=x` },
  }),
  [PATHS.updates]: updatesBody([]),
};

const SEATTLE = { latitude: 47.4447, longitude: -122.3144 };
export const metarRecord = (raw: string, at = '2027-01-07T17:53:00.000Z') => ({
  raw_text: raw,
  station_id: raw.split(' ')[1],
  observation_time: at,
  ...SEATTLE,
});
const aircraftRecord = (type: string, raw: string, place = SEATTLE) => ({
  observation_time: '2027-01-07T17:30:00.000Z',
  ...place,
  report_type: type,
  raw_text: raw,
});

/** A little of every source, as of 2027-01-07 1800Z. */
export const madeFeeds = (): Record<string, Served> => ({
  ...NMS,
  [PATHS.metars]: bulkFile('METAR', [
    metarRecord('METAR KSEA 071753Z 19011KT 10SM BKN030 11/06 A2994'),
    metarRecord('METAR KBFI 071753Z 16009KT 10SM CLR 12/06 A2994'),
  ]),
  [PATHS.tafs]: bulkFile('TAF', [
    {
      raw_text: '<![CDATA[TAF KSEA 071720Z 0718/0824 19010KT P6SM BKN030]]>',
      station_id: 'KSEA',
      issue_time: '2027-01-07T17:20:00.000Z',
      valid_time_from: '2027-01-07T18:00:00.000Z',
      valid_time_to: '2027-01-09T00:00:00.000Z',
    },
  ]),
  [PATHS.pireps]: bulkFile('AircraftReport', [
    aircraftRecord('Urgent PIREP', 'SEA UUA /OV SEA/TM 1730/FL050/TP C172/TB SEV'),
    aircraftRecord('PIREP', 'BOS UA /OV BOS/TM 1730/FL050/TP C172', {
      latitude: 42,
      longitude: -71,
    }),
    aircraftRecord('AIREP', 'ARP UAL925 4727N12219W 1730 F340'),
  ]),
  [PATHS.winds]: (request, response) =>
    response.end(gfsFile(Number(/\.f(\d+)/.exec(request.url!)![1]))),
  [PATHS.sigmets]: advisoryList({
    rawAirSigmet:
      'MKCW WST 071755\nCONVECTIVE SIGMET 1W\nVALID UNTIL 1955Z\nAREA TS. TOPS TO FL300.',
  }),
  [PATHS.cwas]: advisoryList({
    cwaText: 'ZSE1 CWA 071755\nZSE CWA 101 VALID UNTIL 071955\nAREA MOD ICE 050-150.',
  }),
  [PATHS.gairmets]: gairmetFile({ ZULU: '2027-01-07T14:45:00.000Z' }),
  [PATHS.radar]: mosaicFile('2027-01-07T17:58:00Z'),
  [PATHS.tfrs]: tfrList(['7/1000', '7/2000']),
  [detailPath('7/1000')]: tfrDetail('7/1000'),
  [detailPath('7/2000')]: tfrDetail('7/2000', { shaped: false }),
  [PATHS.bulk]: aixmBulk('2027-01-07T17:55:00.000Z', [
    aixmMessage(1, '!SEA 01/001 SEA RWY 16L/34R CLSD', { pos: '47.45 -122.31' }),
    aixmMessage(2, '!FDC 7/0002 SEA IAP ILS RWY 16L NA'),
    aixmMessage(3, '!BOS 01/003 BOS TWY A CLSD', { pos: '42.36 -71.01' }),
    aixmMessage(4, '!SUAE 01/004 ZBW AIRSPACE MOA ACT'),
  ]),
});

export function realFeeds(tfrDay = '2026-11-03'): Record<string, Served> {
  const file = (...path: string[]) => readFileSync(realData('feeds', ...path));
  const details = readdirSync(realData('feeds/tfr', tfrDay)).map((name) => [
    `/tfr.faa.gov/download/${name}`,
    file('tfr', tfrDay, name),
  ]);
  return {
    ...NMS,
    ...Object.fromEntries(details),
    [PATHS.metars]: file('weather/cache-2027-01-02/metars.cache.xml.gz'),
    [PATHS.tafs]: file('weather/cache-2027-01-02/tafs.cache.xml.gz'),
    [PATHS.pireps]: file('weather/cache-2027-01-02/aircraftreports.cache.xml.gz'),
    [PATHS.winds]: file('weather/winds/gfs_20260510_18_f006.grib2'),
    [PATHS.sigmets]: file('weather/advisories/airsigmet_2026-10-09.geojson'),
    [PATHS.cwas]: file('weather/advisories/cwa_2026-10-08.geojson'),
    [PATHS.gairmets]: file('weather/advisories/gairmets_2026-10-09.cache.xml.gz'),
    [PATHS.tfrs]: file('tfr', tfrDay, 'exportTfrList.json'),
    [PATHS.bulk]: file('notam/nms-staging-2026-07-24/initial-load-fdc.xml.gz'),
  };
}

/** A loopback `UPSTREAM_MIRROR`. Change `served` to change what it answers. */
export async function feedMirror(served: Record<string, Served>) {
  const requests: IncomingMessage[] = [];
  const pathOf = ({ url }: IncomingMessage) => url!.split('?')[0];
  const server = await loopbackServer((request, response) => {
    requests.push(request);
    const answer = served[pathOf(request)];
    if (typeof answer === 'function') answer(request, response);
    else response.writeHead(answer === undefined ? 404 : 200).end(answer);
  });
  return {
    ...server,
    served,
    requests,
    requestsFor: (path: string) => requests.filter((request) => pathOf(request) === path),
  };
}
