const IDENT = /\(\s*([A-Z0-9]{3,4})\s*\)/g;
const NAVAID = '(VOR|VORTAC|TACAN|NDB|DME)';
const AFTER_PROSE = new RegExp(`\\b[a-z]{2,}|\\b${NAVAID}\\s*$`);
const BEFORE_NAVAID = new RegExp(`^ ?(${NAVAID}\\b(?!.*\\b(RWY|Rwy)|-[A-H]\\b)|R-\\d)`);

/**
 * The identifiers that head an entry on a page of minimums or hot spots: "PALO ALTO (PAO)".
 * A navaid of the same name in another airport's text is no heading: "direct Seattle (SEA) VORTAC".
 */
export function airportHeadings(text: string): string[] {
  return text.split(/[\r\n]+/).flatMap((line) =>
    [...line.matchAll(IDENT)]
      .filter(({ index }) => !AFTER_PROSE.test(line.slice(0, index)))
      .filter(({ 0: whole, index }) => !BEFORE_NAVAID.test(line.slice(index + whole.length)))
      .map(([, ident]) => ident),
  );
}
