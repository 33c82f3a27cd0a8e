import { placeRunwayNumbers } from '@/services/airports/runwayNumbers';
import { sketchRunways } from '@/services/airports/runwaySketch';
import { pointGap } from '@/utils/camera';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

/** The corners of a number as it is printed: Inter Bold at 12 pt has figures 7.8 wide and 8.7 high. */
function cornersOf({ id, middle, angleDeg }) {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((angleDeg * Math.PI) / 180));
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([along, across]) => {
    const [dx, dy] = [along * id.length * 3.9, across * 4.35];
    return { x: middle.x + dx * cos - dy * sin, y: middle.y + dx * sin + dy * cos };
  });
}

const hasEdgeBetween = (a, b) =>
  a.some((from, index) => {
    const to = a[(index + 1) % 4];
    return b.every(({ x, y }) => (to.x - from.x) * (y - from.y) < (to.y - from.y) * (x - from.x));
  });

describeOnRealData('the sketch of every airport with three runways or more', () => {
  test('on a 375 pt phone no number overprints another, leaves the sketch or strays to the wrong end', async () => {
    const { airports, database } = await openNationwide();
    const faults = [];
    const fields = await database.all(
      'SELECT ident FROM airports WHERE id IN (SELECT airportId FROM runways GROUP BY airportId HAVING count(*) > 2)',
      [],
    );
    for (const { ident } of fields) {
      const size = { width: 311, height: 280, marginPt: 36 };
      const sketch = sketchRunways((await airports.details(ident)).runways, size);
      const numbers = sketch ? placeRunwayNumbers(sketch.runways, size) : [];
      const printed = numbers.map(cornersOf);
      numbers.forEach(({ id, middle }, index) => {
        const own = printed[index];
        const { ends } = sketch.runways[index >> 1];
        const isFaulty =
          printed
            .slice(0, index)
            .some((other) => !hasEdgeBetween(own, other) && !hasEdgeBetween(other, own)) ||
          own.some(({ x, y }) => Math.min(x, y, size.width - x, size.height - y) < 0) ||
          pointGap(middle, ends[index % 2]) > pointGap(middle, ends[1 - (index % 2)]);
        if (isFaulty) faults.push(`${ident} ${id}`);
      });
    }
    expect(fields.length).toBeGreaterThan(400);
    expect(faults).toEqual([]);
  }, 120_000);
});
