import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { LatLon, Point } from '@/models/geo';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import { isWhollyKnown, UNCOVERED } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import type { ChartService } from '../charts/chartService';
import { toSheets, type Sheet } from '../charts/sheets';
import type { OwnshipService } from '../ownship/ownshipService';
import type { PackageService } from '../packages/packageService';
import { clearanceFor, type Clearance } from './clearance';
import { highestBeside, type HighestGround } from './corridor';
import { groundFrom, trackPoints, type GroundAhead } from './groundAhead';
import { createHeightReader } from './heightReader';
import { highestFeet, profileOf, traverse, type GroundProfile } from './profile';

export interface TerrainState {
  /** Of the live fix. Null where its altitude or the ground under it is unknown. */
  aboveGroundFt: number | null;
  /** Keeps its identity until a color on the map would change. */
  clearance: Clearance;
  /** Along the track of the live fix. Null unless it is flying at a known altitude. */
  ahead: GroundAhead | null;
}

export interface TerrainService {
  store: Readable<TerrainState>;
  elevationFt(place: LatLon): Promise<number | null>;
  /** The height pixel at each point of the Mercator square. What cannot be read is uncovered. */
  heights(points: Point[], zoom: number): Promise<number[]>;
  profile(route: LatLon[]): Promise<GroundProfile>;
  highestBeside(path: LatLon[], reachNm: number): Promise<HighestGround>;
}

interface Needs extends Pick<Ports, 'images'> {
  packages: Pick<PackageService, 'inUse' | 'reportDamage'>;
  charts: ChartService;
  ownship: Pick<OwnshipService, 'store'>;
}

export function createTerrainService({ packages, charts, images, ownship }: Needs): TerrainService {
  const store = createStore<TerrainState>(() => ({
    aboveGroundFt: null,
    clearance: 'noAltitude',
    ahead: null,
  }));
  const readHeights = createHeightReader(charts, images, packages.reportDamage);
  const installed = (): Sheet[] =>
    toSheets(packages.inUse.getState().packages.filter(({ kind }) => kind === 'terrain'));
  let sheets = installed();
  let asked = 0;
  let answered = 0;

  async function elevationFt(place: LatLon): Promise<number | null> {
    const [pixel] = await readHeights(sheets, [mercator.toPlane(place)], Infinity);
    return isWhollyKnown(pixel) ? highestFeet(pixel) : null;
  }

  const heights: TerrainService['heights'] = (points, zoom) =>
    readHeights(sheets, points, zoom).catch(() => points.map(() => UNCOVERED));

  async function groundAhead(fix: Position): Promise<GroundAhead> {
    const { points, zoom } = trackPoints(fix);
    const pixels = await heights(points, zoom);
    return groundFrom(fix, pixels);
  }

  async function followFix(): Promise<void> {
    const turn = ++asked;
    const { fix } = ownship.store.getState();
    const altitudeFt = fix?.altitudeFtMsl ?? null;
    // Ground that cannot be read is unknown, and shows as a dash.
    const groundFt = fix && altitudeFt !== null ? await elevationFt(fix).catch(() => null) : null;
    const aboveGroundFt = altitudeFt === null || groundFt === null ? null : altitudeFt - groundFt;
    const clearance = clearanceFor(fix, aboveGroundFt);
    const ahead = fix && typeof clearance !== 'string' ? await groundAhead(fix) : null;
    if (turn < answered) return;
    answered = turn;
    store.setState((before) => ({
      ahead,
      aboveGroundFt,
      clearance: shallow(clearance, before.clearance) ? before.clearance : clearance,
    }));
  }

  packages.inUse.subscribe(() => {
    sheets = installed();
    void followFix();
  });
  ownship.store.subscribe(({ fix }, before) => void (fix !== before.fix && followFix()));

  return {
    store,
    elevationFt,
    heights,
    highestBeside: (path, reachNm) =>
      highestBeside(path, reachNm, (points, zoom) => readHeights(sheets, points, zoom)),
    async profile(route) {
      const line = traverse(route);
      return profileOf(line, await readHeights(sheets, line.points, line.zoom));
    },
  };
}
