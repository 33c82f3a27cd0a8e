import { readFileSync } from 'node:fs';
import { alertRig, straight } from '../../support/alertRig';
import { circuits } from '../../support/circuits';
import { scratchFolder } from '../../support/commands';
import { cutTerrain, realCell } from '../../support/elevation';
import { fixAt, manualClock } from '../../support/fakePorts';
import { copyNationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { travel } from '../../support/sphere';

const AT = '2026-03-01T20:00:00Z';
const CELLS = ['N47W121', 'N47W122', 'N47W123', 'N48W123'];
const isOfTheGround = ({ kind }) => kind === 'terrain' || kind === 'obstacle';
const MOUNT_SI = { lat: 47.5075, lon: -121.74 };

describeOnRealData('terrain alerts on the real Cascades', () => {
  let folder, rig, cells;
  beforeAll(async () => {
    cells = new Map(CELLS.map((name) => [name, readFileSync(realCell(name))]));
    folder = scratchFolder();
    await copyNationwideDatabase(folder.path);
    await cutTerrain(folder.path, CELLS.map(realCell), { now: Date.parse(AT) });
    rig = await alertRig({ packagesDir: folder.path, clock: manualClock(AT) });
  });
  afterAll(() => [folder, rig].forEach(({ remove }) => remove()));

  /** The nearest post of the .hgt files themselves. NaN off them. */
  function groundFt({ lat, lon }) {
    const cell = cells.get(`N${Math.floor(lat)}W${-Math.floor(lon)}`);
    const row = Math.round((Math.floor(lat) + 1 - lat) * 1200);
    const column = Math.round((lon - Math.floor(lon)) * 1200);
    return cell?.readInt16BE(2 * (row * 1201 + column)) / 0.3048;
  }

  test('toward Mount Si at 2,500 ft and 135 kt, the caution is 45 s before the ground', async () => {
    const leads = [];
    for (let side = 0; side < 360; side += 10) {
      const values = { altitudeFt: 2500, groundSpeedKt: 135, trackDeg: (side + 180) % 360 };
      const line = straight(travel(MOUNT_SI, side, 9), values);
      const isClear = (second) => groundFt(line(second)) < 2500;
      let impact = 240;
      while (impact > 0 && !isClear(impact - 1)) impact--;
      let start = impact;
      while (start > 0 && isClear(start - 1)) start--;
      // A side is lower if there is room to fly at the mountain for that long.
      if (impact - start < 47) continue;

      await rig.startOver(line(start));
      let lastCalm = start;
      const told = await rig.fly(impact - start, (second) => {
        if (!rig.raised().some(({ kind }) => kind === 'terrain')) lastCalm = start + second;
        return line(start + second);
      });
      const { spoken, second } = told.findLast(isOfTheGround);
      expect(spoken).toBe('Terrain, terrain, pull up');
      leads.push({ side, caution: impact - lastCalm, warning: impact - start - second });
    }
    expect(leads.length).toBeGreaterThanOrEqual(12);
    expect(leads.filter(({ caution, warning }) => caution < 45 || warning < 29)).toEqual([]);
  });

  test('no final, pattern or climb-out is warned of terrain or a tower, unless it meets the ground', async () => {
    const near = await rig.airports.nearest(MOUNT_SI, 80, { publicUse: true, paved: true });
    const flown = { final: 0, pattern: 0, climbOut: 0 };
    const [wolves, intoGround] = [[], []];
    for (const { ident } of near.filter((field) => groundFt(field) > -Infinity)) {
      const { runways, elevationFt } = await rig.airports.details(ident);
      const paved = runways.filter(
        ({ surface, ends }) => /asphalt|concrete/i.test(surface) && ends[1]?.surveyed,
      );
      for (const [end, far] of paved.flatMap(({ ends }) => [ends, ends.toReversed()])) {
        const paths = circuits(end.surveyed, far.surveyed, elevationFt, end.rightTraffic);
        for (const [name, path] of Object.entries(paths)) {
          await rig.startOver(path[0]);
          // The altitudes before the path's first second give its rate of descent.
          const leadIn = straight(path[0], path[0], (path[1].altitudeFt - path[0].altitudeFt) * 60);
          rig.settings.change({ terrainAlerts: false, obstacleCaution: false });
          await rig.fly(5, (second) => leadIn(second - 5));
          const all = await rig.fly(path.length, (second) => {
            if (second === 0) rig.settings.change({ terrainAlerts: true, obstacleCaution: true });
            return path[second];
          });

          const told = all.filter(isOfTheGround);
          const label = `${ident} ${end.id} ${name}`;
          const impact = path.findIndex(
            (fix) => fix.altitudeFt > elevationFt + 100 && groundFt(fix) >= fix.altitudeFt,
          );
          if (impact >= 0) intoGround.push({ label, leadS: impact - told[0]?.second });
          else {
            flown[name]++;
            wolves.push(...told.map(({ message, second }) => `${label}, ${second} s: ${message}`));
          }
        }
      }
    }
    expect(wolves).toEqual([]);
    expect(Math.min(...Object.values(flown))).toBeGreaterThan(50);
    expect(intoGround.filter(({ leadS }) => !(leadS >= 15))).toEqual([]);
  });

  test('a drive up the pass, and a position placed against the mountain, raise nothing', async () => {
    await rig.fly(15, () => fixAt(47.47, -121.75, { altitudeFt: 500 }));
    const road = straight({ lat: 47.47, lon: -121.75 }, { groundSpeedKt: 60, trackDeg: 100 });
    const told = await rig.fly(200, (s) => ({ ...road(s), altitudeFt: groundFt(road(s)) + 20 }));
    rig.ownship.place(MOUNT_SI);
    expect([...told, ...(await rig.fly(20))]).toEqual([]);
  });
});
