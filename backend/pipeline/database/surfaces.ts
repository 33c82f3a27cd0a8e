import { capitalise } from './wording';

// NASR has 52 spellings of a surface, and OurAirports is free text.
const MATERIALS: [spelling: RegExp, material: string][] = [
  [/^(ASP|ASPH|BIT|PFC|TARMAC)$/, 'asphalt'],
  [/^(CON|CONC)$/, 'concrete'],
  [/^PEM$/, 'asphalt/concrete'],
  [/^(GRS|GRASS|SOD)$/, 'turf'],
  [/^(GRVL|GVL|GRV)$/, 'gravel'],
  [/^(GRE|EARTH|SOIL)$/, 'dirt'],
  [/^TRTD$/, 'treated'],
  [/^SAN$/, 'sand'],
  [/^(COM|COP)$/, 'composite'],
  [/^(ALUM|ALUMINUM|STEEL|PSP)$/, 'metal'],
  [/^(UNK|UNKNOWN|.?)$/, ''],
];

/** "ASPH-TURF" becomes "Asphalt/turf". */
export function surfaceInWords(code: string): string | null {
  const materials = code
    .toUpperCase()
    .replace('ROOF-TOP', 'ROOFTOP')
    .split(/\s*[-/,]\s*/)
    .map((part) => MATERIALS.find(([spelling]) => spelling.test(part))?.[1] ?? part.toLowerCase());
  return capitalise([...new Set(materials)].filter(Boolean).join('/')) || null;
}
