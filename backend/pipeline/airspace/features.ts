import { z } from 'zod';
import type { AirspaceKind, AirspaceLayer } from '@/models/airspace';

const CLASSES: Partial<Record<string, AirspaceKind>> = {
  CLASS_B: 'classB',
  CLASS_C: 'classC',
  CLASS_D: 'classD',
  // Surface areas and their extensions. E5 and E6 begin at 700 ft or higher.
  CLASS_E2: 'classE',
  CLASS_E3: 'classE',
  CLASS_E4: 'classE',
  'MODE C': 'modeC',
};

const SPECIAL_USES: Partial<Record<string, AirspaceKind>> = {
  P: 'prohibited',
  R: 'restricted',
  MOA: 'moa',
  W: 'warning',
  D: 'danger',
  A: 'alert',
};

// Saipan and Point Roberts are filed among the foreign rows, under an FAA region: "AWP CQ D SAIPAN ISLAND".
export const OUTLYING_CLASS = /^A[A-Z]{2} [A-Z]{2} ([BCD]) (.*)/;

const text = z
  .string()
  .nullish()
  // "%" marks where the FAA's printout breaks a line.
  .transform((value) => value?.replace(/<Null>|NONE GIVEN|[%\s]+/g, ' ').trim() || null);
// Text in one layer and a number in the others.
const figure = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+$/)
    .transform(Number),
]);
const corner = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const polygon = z.array(z.array(corner).min(4)).min(1);

export const featureSchema = z.object({
  properties: z.object({
    GLOBAL_ID: z.string(),
    NAME: z.string(),
    IDENT: text,
    SECTOR: text,
    LOWER_VAL: figure,
    LOWER_UOM: text,
    LOWER_CODE: text,
    LOWER_DESC: text,
    UPPER_VAL: figure,
    UPPER_UOM: text,
    UPPER_CODE: text,
    UPPER_DESC: text,
    EXCLUSION: figure.nullish(),
    WKHR_CODE: text,
    WKHR_RMK: text,
    TIMESOFUSE: text,
    CONT_AGENT: text,
    REMARKS: text,
  }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygon }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
  ]),
});

export type AirspaceFeature = z.infer<typeof featureSchema> & { kind: AirspaceKind };
export type Fields = AirspaceFeature['properties'];

/** Null for a row that the database leaves out: foreign airspace, Class A, an ADIZ, a stadium. */
export function classify(
  fields: Record<string, unknown>,
): { layer: AirspaceLayer; kind: AirspaceKind } | null {
  if (fields.TYPE_CODE === 'SATA') return { layer: 'specialRules', kind: 'specialRules' };
  if ('TIMESOFUSE' in fields) {
    const kind = SPECIAL_USES[String(fields.TYPE_CODE)];
    if (!kind) throw new Error(`${fields.NAME} is of an unknown type, ${fields.TYPE_CODE}`);
    return { layer: 'specialUse', kind };
  }
  const outlying = OUTLYING_CLASS.exec(String(fields.NAME));
  const kind = CLASSES[outlying ? `CLASS_${outlying[1]}` : String(fields.LOCAL_TYPE)];
  return kind ? { layer: 'class', kind } : null;
}
