import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { transformSync } from '@swc/core';
import { buildSync } from 'esbuild';
import { editionInEffect } from '@/utils/cycles';
import { publishTiles } from '../../../backend/pipeline/tileArchive';
import { altitudeFrame, reportFrame } from '../../../dev/fakes/links/gdl90Frames';
import { scratchFolder } from '../../support/commands';
import { trafficAt } from '../../support/deviceRig';
import { hasRealData } from '../../support/realData';
import { deviceFile } from '../../support/recordings';
import { SAMPLE_STREAM_TIME, sampleStream } from '../../support/sampleStreams';
import { phoneWork } from './phoneWork';

const BINARIES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const hermes = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  BINARIES[process.platform] ?? '',
);
const canRun = spawnSync(hermes, ['--version']).status === 0;

function inHermes(folder: string, input: object) {
  const contents = `import { phoneWork } from './phoneWork';
    phoneWork(INPUT).catch((error) => ({ failure: String(error.stack) })).then((result) => print(JSON.stringify(result)));`;
  const bundle = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    target: 'es2016',
  });
  // This VM is older than the app's and has no classes or block scope. No polyfill is added.
  const { code } = transformSync(bundle.outputFiles[0].text, {
    isModule: false,
    jsc: { target: 'es5' },
  });
  const script = join(folder, 'phoneWork.js');
  writeFileSync(script, `var INPUT = ${JSON.stringify(input)};\n${code}`);
  return execFileSync(hermes, ['-w', script], { encoding: 'utf8', maxBuffer: 2 ** 28 });
}

/** The two engines' sines may differ in the last bit. */
const parseRounded = (json: string) =>
  JSON.parse(json, (_, value) => (typeof value === 'number' ? Number(value.toFixed(7)) : value));

(canRun ? test : test.skip)(
  `the decoders, the geodesy and the package reader work under Hermes${canRun ? '' : ' (its binary cannot run on this machine)'}`,
  async () => {
    const folder = scratchFolder();
    const now = Date.parse(SAMPLE_STREAM_TIME);
    const bounds = { west: -123, south: 47, east: -122, north: 48 };
    const facts = { kind: 'tac' as const, region: 'Test', bounds, ...editionInEffect('tac', now) };
    const { url } = await publishTiles(folder.path, facts, (addTile) =>
      addTile({ z: 7, x: 20, y: 44 }, new Uint8Array([1, 2, 3])),
    );
    // An ellipsoid height at Chicago, which brings in the geoid grid.
    const overChicago = Buffer.concat([
      reportFrame('ownship', trafficAt(41.88, -87.63)),
      altitudeFrame(1000),
    ]);
    const real = hasRealData
      ? ['gdl90/stratux-chicago-30s.gdl90', 'nmea/gpsd/neo-m8n.log'].map(deviceFile)
      : [];
    const input = {
      now,
      streams: [overChicago, ...['adsb', 'gps', 'sim'].map(sampleStream), ...real].map((bytes) =>
        bytes.toString('base64'),
      ),
      archive: readFileSync(join(folder.path, url), 'base64'),
      tiles: [
        { z: 7, x: 20, y: 44 },
        { z: 7, x: 21, y: 44 },
      ],
      // LAX to JFK, the worked example of Ed Williams's Aviation Formulary.
      from: { lat: 33 + 57 / 60, lon: -118.4 },
      to: { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) },
    };
    const result = parseRounded(inHermes(folder.path, input));
    folder.remove();

    expect(result.failure).toBeUndefined();
    expect(result.tiles).toEqual([[1, 2, 3], null]);
    expect(result.nm).toBeCloseTo(2144, -1);
    expect([result.bearing, result.variation].map(Math.round)).toEqual([66, 11]);
    expect(result.records[0].altitudeFtMsl).toBeCloseTo(1110, -1);
    expect(new Set(result.records.map(({ type }) => type))).toEqual(
      new Set(['position', 'traffic', 'weather', 'notam', 'advisory', 'reportList', 'radar']),
    );
    expect(result).toEqual(parseRounded(JSON.stringify(await phoneWork(input))));
  },
);
