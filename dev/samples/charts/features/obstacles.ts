import { SAMPLE_OBSTACLES } from '../../obstacles/sampleObstacles';
import { label } from '../lettering';
import { centredBox, disc, paint, type Sheet } from '../sheet';
import { BLUE, HALO } from './inks';

const TOWER = `M0 -13L6 1H3.6L0 -6.5L-3.6 1H-6Z${disc(1.2)}`;

export function addObstacles(sheet: Sheet): void {
  for (const obstacle of SAMPLE_OBSTACLES) {
    const foot = sheet.at(obstacle);
    const middle = { x: foot.x, y: foot.y - 6 };
    if (!sheet.room.isFree(centredBox(middle, 12))) continue;
    sheet.room.take(centredBox(middle, 12));
    sheet.stamp('symbols', foot, 14, (pen) => paint(pen, TOWER, { fill: BLUE }));
    if (obstacle.type === 'WINDMILL') continue;
    const top = { text: String(obstacle.mslFt), face: 'boldItalic' as const };
    const type = { size: 9.5, color: BLUE, halo: HALO };
    label(sheet, middle, [[top], `(${obstacle.aglFt})`], type, { gaps: [9, 13] });
  }
}
