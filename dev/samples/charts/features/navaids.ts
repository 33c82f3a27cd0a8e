import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import { wrap360 } from '@/utils/angles';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { DISTANT_NAVAIDS, SAMPLE_WAYPOINTS } from '../../database/waypoints';
import { between } from '../../land/course';
import { label, slantedLabel, write, type Type } from '../lettering';
import { centredBox, disc, paint, type Ink, type Sheet } from '../sheet';
import { BLACK, HALO, MAGENTA, WHITE } from './inks';

const NAVAIDS = SAMPLE_WAYPOINTS.filter(({ kind }) => kind === 'navaid');
const HEXAGON = `M-6 0L-3 -5.2H3L6 0L3 5.2H-3Z${disc(0.7)}`;
const DME_BOX = 'M-6 -5.2H6V5.2H-6Z';
const TACAN_LOBES = 'M-3 5.2h6v3.5h-6ZM-6 0l3-5.2-3-1.8-3 5.2ZM6 0l-3-5.2 3-1.8 3 5.2Z';
const MORSE = `·– –··· –·–· –·· · ··–· ––· ···· ·· ·––– –·– ·–·· –– –· ––– ·––· ––·– ·–· ··· – ··–
  ···– ·–– –··– –·–– ––··`.split(/\s+/);

const STATIONS = [...SAMPLE_WAYPOINTS, ...DISTANT_NAVAIDS];

export function addNavaids(sheet: Sheet, color: string, roseRadius: number): void {
  for (const navaid of NAVAIDS) {
    const spot = sheet.at(navaid);
    sheet.room.take(centredBox(spot, 16));
    sheet.stamp('airspace', spot, 10, (pen) => {
      paint(pen, HEXAGON, { stroke: color, width: 1.1 });
      if (navaid.type === 'VOR/DME') paint(pen, DME_BOX, { stroke: color, width: 1.1 });
      else paint(pen, TACAN_LOBES, { fill: color });
    });
    if (navaid.type === 'TACAN') continue;
    sheet.stamp('airspace', spot, roseRadius + 2, (pen) => {
      const ink = { stroke: color, width: roseRadius > 60 ? 1 : 0.5 };
      pen.rotate((navaid.stationVariationDeg ?? 0) * RAD);
      paint(pen, `${disc(roseRadius)}M0 -22V${24 - roseRadius}`, ink);
      for (let radial = 0; radial < 360; radial += 5) {
        paint(pen, `M0 ${-roseRadius}v${radial % 30 ? (radial % 10 ? 3.5 : 6.5) : 10}`, ink);
        const isNumbered = radial % 30 === 0 && roseRadius > 60;
        if (isNumbered) write(pen, String(radial / 10), { size: 10, color }, 0, 17 - roseRadius);
        pen.rotate(5 * RAD);
      }
    });
  }
}

export function labelNavaids(sheet: Sheet, color: string): void {
  for (const { name, ident, frequency, ...place } of NAVAIDS) {
    const morse = [...ident].map((letter) => MORSE[letter.charCodeAt(0) - 65]).join('  ');
    const lines = [(name ?? ident).toUpperCase(), `${frequency} ${ident}  ${morse}`];
    const frame = { fill: '#ffffffb3', stroke: color, width: 1.3 };
    const placing = { gaps: [34, 50, 70, 95], frame, leaderFrom: 0 };
    label(sheet, sheet.at(place), lines, { size: 10, color, face: 'bold' }, placing);
  }
}

export function addWaypoints(sheet: Sheet, kind: 'fix' | 'visualWaypoint'): void {
  const [symbol, ink] =
    kind === 'fix'
      ? ['M0 -5L5 4H-5Z', { fill: WHITE, stroke: BLACK, width: 1.2 }]
      : ['M0 0V-14L9 -11L0 -8', { fill: MAGENTA, stroke: MAGENTA }];
  for (const waypoint of SAMPLE_WAYPOINTS.filter((each) => each.kind === kind)) {
    const spot = sheet.at(waypoint);
    const box = centredBox(kind === 'fix' ? spot : { x: spot.x + 4, y: spot.y - 7 }, 11);
    if (!sheet.room.isFree(box)) continue;
    sheet.room.take(box);
    sheet.stamp('symbols', spot, 15, (pen) => paint(pen, symbol, ink));
    const type = { size: 9, color: BLACK, halo: HALO };
    label(sheet, spot, [waypoint.ident], type, { gaps: [5, 9, 14] });
  }
}

interface AirwayStyle {
  line: Ink;
  type: Type;
  /** Enroute charts set the name in white on a plate, between its altitude and its length. */
  plate?: Ink;
  radialsAt: number;
}

/** An airway reads "V23 3000 SEA PAE": its name, its lowest altitude and its stations. */
export function addAirways(sheet: Sheet, airways: string[], style: AirwayStyle): void {
  const { line, type, plate, radialsAt } = style;
  for (const [name, altitude, ...idents] of airways.map((airway) => airway.split(' '))) {
    const stations = idents.map((ident) => STATIONS.find((each) => each.ident === ident)!);
    stations.slice(1).forEach((end, index) => {
      const start = stations[index];
      const [from, to] = [sheet.at(start), sheet.at(end)];
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      const set = (along: number, text: string, lift = 0, onPlate?: Ink): boolean => {
        const inked = onPlate ? { size: type.size, color: WHITE, face: 'bold' as const } : type;
        const spot = between(from, to, along / length);
        return slantedLabel(sheet, [spot, to], text, inked, { lift, plate: onPlate });
      };
      if (plate) sheet.room.discourage([from, to]);
      sheet.lines(
        'airspace',
        [[between(from, to, 12 / length), between(to, from, 6 / length)]],
        line,
      );
      if (start.stationVariationDeg && length > 2 * radialsAt) {
        const radial = Math.round(wrap360(initialBearing(start, end) - start.stationVariationDeg));
        set(radialsAt, `${String(radial).padStart(3, '0')}°`);
      }
      const along = [0.5, 0.4, 0.6, 0.3, 0.7]
        .map((share) => share * Math.min(length, 700))
        .find((spot) => set(spot, name, 0, plate));
      if (!plate || along === undefined) return;
      set(along, altitude, 15);
      set(along, String(Math.round(distanceNm(start, end))), -15);
    });
  }
}
