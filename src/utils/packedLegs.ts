import type { ApproachLegs, CodedFix, CodedLeg } from '@/models/approaches';

/** A leg is stored as its values in this order, the commonest first, less any absent at the end. */
const FIELDS = [
  ...['type', 'fix', 'minFt', 'role', 'course', 'turn', 'isFlyOver', 'nm', 'minutes', 'maxFt'],
  ...['centre', 'radial'],
] as const satisfies (keyof CodedLeg)[];

type PackedLeg = (string | number | boolean | null | [ident: string, lat: number, lon: number])[];

function mapLegs<From, To>(legs: ApproachLegs<From>, change: (leg: From) => To): ApproachLegs<To> {
  return {
    transitions: legs.transitions.map((each) => ({ name: each.name, legs: each.legs.map(change) })),
    final: legs.final.map(change),
    missed: legs.missed.map(change),
  };
}

function packLeg(leg: CodedLeg): PackedLeg {
  const values = FIELDS.map((field): PackedLeg[number] => {
    const value = leg[field];
    return typeof value === 'object' ? [value.ident, value.lat, value.lon] : (value ?? null);
  });
  while (values.at(-1) === null) values.pop();
  return values;
}

function unpackLeg(values: PackedLeg): CodedLeg {
  const leg: Partial<Record<keyof CodedLeg, CodedFix | PackedLeg[number]>> = {};
  values.forEach((value, index) => {
    if (value === null) return;
    leg[FIELDS[index]] = Array.isArray(value)
      ? { ident: value[0], lat: value[1], lon: value[2] }
      : value;
  });
  return leg as CodedLeg;
}

export const packLegs = (legs: ApproachLegs): string => JSON.stringify(mapLegs(legs, packLeg));

export const unpackLegs = (text: string): ApproachLegs => mapLegs(JSON.parse(text), unpackLeg);
