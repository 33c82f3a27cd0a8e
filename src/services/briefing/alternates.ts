import type { FieldBriefing } from './fields';
import { hardWind } from './fieldWinds';
import { dangersOf, lownessOf, worstReading } from './outlook';

export interface Alternates {
  /** False where the destination has no trouble, so that these are only as good. */
  areBetter: boolean;
  fields: FieldBriefing[];
}

const MOST_SHOWN = 3;

/** Scores for the category, dangerous weather and wind. Zero is the best of each. */
const troublesOf = ({ outlook, winds }: FieldBriefing): number[] => [
  lownessOf(worstReading(outlook)),
  Number(outlook.flatMap(dangersOf).length > 0),
  winds.length === 0 ? 0.5 : Number(hardWind(winds) !== undefined),
];

const isStale = ({ outlook }: FieldBriefing): boolean => outlook.every(({ stale }) => stale);

/**
 * Of `candidates`, nearest first, those that are better in one trouble and worse in none. Any open
 * field is better than a closed one, and an old forecast never beats a current one.
 */
export function chooseAlternates(
  destination: FieldBriefing | null,
  candidates: FieldBriefing[],
): Alternates {
  const usable = candidates.filter(
    (field) => !field.isClosed && worstReading(field.outlook)?.category,
  );
  if (!destination) return { areBetter: false, fields: usable.slice(0, MOST_SHOWN) };

  const own = troublesOf(destination);
  const gains = (field: FieldBriefing): number[] =>
    troublesOf(field).map((trouble, index) => own[index] - trouble);
  const noWorse = usable.filter(
    (field) => (isStale(destination) || !isStale(field)) && Math.min(...gains(field)) >= 0,
  );
  if (destination.isClosed)
    return {
      areBetter: true,
      fields: (noWorse.length > 0 ? noWorse : usable).slice(0, MOST_SHOWN),
    };
  const areBetter = own.some((trouble) => trouble >= 1);
  const fields = noWorse.filter((field) => !areBetter || Math.max(...gains(field)) >= 1);
  return { areBetter, fields: fields.slice(0, MOST_SHOWN) };
}
