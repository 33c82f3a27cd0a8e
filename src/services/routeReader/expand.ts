import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { addAirway } from './addAirway';
import { addProcedure } from './addProcedure';
import { joinsNeighbors } from './bareRadial';
import { addNote, addPoint, isAirport, pointOf, type Expansion } from './choosePoint';
import { meaningOf, type Known } from './meanings';
import { splitRunway, type RouteWord } from './words';

/** With 70,000 fixes, a slip of one letter often names a real one far away. */
const STRAY = { leastNm: 400, shareOfTheRest: 0.5 };

function explainChoice(
  { words, meanings, known }: Expansion,
  index: number,
  point: RoutePoint,
): void {
  const word = words[index];
  const { candidates = [] } = meanings[index];
  if (isAirport(point)) {
    if (!known.airport(splitRunway(word.text).ident)?.isOpen)
      addNote(word, 'This airport is closed', true);
    return;
  }
  const isOnWay = [words[index - 1], words[index + 1]].some(
    (other) => other && other.role !== 'point',
  );
  const navaid = known
    .waypoints(word.text)
    .find(({ lat, lon }) => lat === point.lat && lon === point.lon);
  if (candidates.length < 2 || isOnWay || !navaid) return;
  const airport = candidates.find(isAirport);
  addNote(word, `The ${navaid.name ? `${navaid.name} ${navaid.type}` : 'fix'}`);
  addNote(
    word,
    airport ? `For the airport, type ${airport.word}` : `It is the nearest of ${candidates.length}`,
  );
}

/** Cautions against a point that makes the route far longer. */
function markStrays(points: RoutePoint[], typed: Map<RoutePoint, RouteWord>): void {
  const legsNm = points.map((to, index) => (index > 0 ? distanceNm(points[index - 1], to) : 0));
  const totalNm = legsNm.reduce((sum, nm) => sum + nm, 0);
  points.slice(1, -1).forEach((point, before) => {
    const word = typed.get(point);
    if (!word || isAirport(point)) return;
    const addedNm =
      legsNm[before + 1] + legsNm[before + 2] - distanceNm(points[before], points[before + 2]);
    if (addedNm > Math.max(STRAY.leastNm, STRAY.shareOfTheRest * (totalNm - addedNm))) {
      addNote(word, 'Far from the rest of the route. Check its spelling', true);
    }
  });
}

/** The points that the words stand for. Each word is given its role, and any problem or note. */
export function expand(allWords: RouteWord[], known: Known, here: LatLon): RoutePoint[] {
  const radials = allWords.filter((_, index) => joinsNeighbors(allWords, index, known));
  for (const radial of radials) radial.role = 'airway';
  const words = allWords.filter((word) => !radials.includes(word));
  const meanings = words.map((word, index) =>
    meaningOf(word, [words[index - 1], words[index + 1]], known),
  );
  const expansion: Expansion = { words, meanings, known, here, points: [] };
  const typed = new Map<RoutePoint, RouteWord>();
  meanings.forEach(({ airways, procedure }, index) => {
    if (airways) return addAirway(expansion, index, airways);
    if (procedure) return addProcedure(expansion, index, procedure);
    const point = pointOf(expansion, index);
    if (!point) return;
    explainChoice(expansion, index, point);
    addPoint(expansion, point);
    typed.set(point, words[index]);
  });
  markStrays(expansion.points, typed);
  return expansion.points;
}
