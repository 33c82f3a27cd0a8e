import type { Box, Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import { covers } from '@/utils/bounds';
import { growBox } from '@/utils/boxes';
import { screenToPlane } from '@/utils/camera';
import { mercator } from '@/utils/mercator';

type Sheets = Pick<InstalledPackage, 'bounds' | 'outline'>[];

const SHARES = [0, 0.5, 1];

const holdsAcross = ({ x, y, width, height }: Box, test: (point: Point) => boolean): boolean =>
  SHARES.every((across) =>
    SHARES.every((down) => test({ x: x + across * width, y: y + down * height })),
  );

/** For a point of the Mercator square. */
export function coversPoint(sheets: Sheets, point: Point): boolean {
  if (sheets.length === 0) return false;
  const place = mercator.toGround(point);
  return sheets.some((sheet) => covers(sheet, place));
}

export const coversBox = (sheets: Sheets, box: Box): boolean =>
  holdsAcross(box, (point) => coversPoint(sheets, point));

export const coversView = (sheets: Sheets, view: Viewport, marginPt: number): boolean =>
  holdsAcross(growBox({ ...view, x: 0, y: 0 }, marginPt), (point) =>
    coversPoint(sheets, screenToPlane(view, point)),
  );
