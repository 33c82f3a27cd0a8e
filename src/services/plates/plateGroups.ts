import { CATEGORY_FACTS } from '@/constants/plateCategories';
import { PLATE_CATEGORIES, type Plate } from '@/models/plates';

export interface PlateGroup<Member extends Plate> {
  heading: string;
  plates: Member[];
}

const SIDES = 'LCR';

/** By number, then left to right. Approaches to no one runway come last. */
function runwayRank({ category, runway }: Plate): number {
  if (category !== 'approach') return 0;
  if (runway === null) return 100;
  return parseInt(runway, 10) + (1 + SIDES.indexOf(runway.replace(/\d/g, '').charAt(0))) / 10;
}

function headingOf({ category, runway }: Plate): string {
  if (category !== 'approach') return CATEGORY_FACTS[category].heading;
  return runway === null ? 'Circling and other approaches' : `Approaches to runway ${runway}`;
}

/** Procedures by type, and approaches by runway. */
export function groupPlates<Member extends Plate>(plates: Member[]): PlateGroup<Member>[] {
  const inOrder = [...plates].sort(
    (a, b) =>
      PLATE_CATEGORIES.indexOf(a.category) - PLATE_CATEGORIES.indexOf(b.category) ||
      runwayRank(a) - runwayRank(b),
  );
  return [...new Set(inOrder.map(headingOf))].map((heading) => ({
    heading,
    plates: inOrder.filter((plate) => headingOf(plate) === heading),
  }));
}
