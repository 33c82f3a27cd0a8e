const wordsIn = (list: string): string[] => list.trim().split(/\s+/);

// Any word with no vowel is taken for initials. These are the initials that have one.
const INITIALS_WITH_VOWELS = wordsIn(`
  AAF AAP AF AFB AFS AHP ANG ANGB ARB ARNG ARTCC CGAS CWA EAF EMS ER FAA FBI GCA HCA II III IV LSU MCAF
  MCALF MCAS MCOLF NAF NALF NAS NASA NAWS NE NOLF OLF OSF RLA SE UAB UNC US USA USAF USC USCG USFS USMC VA`);
const WORDS_WITHOUT_VOWELS = wordsIn(`
  Bldg Blvd Cntr Cntrl Cpl Cpt Ctr Dr Fld Flds Flt Ft Gtr Hbr Hgts Hts Jr Ldg Lndg Lt Ltd Mc Mfg Mgmt
  Mr Mt Mtn Nr Ntl Pk Pt Pvt Pwr Rd Rgl Rgnl Sgt Sr St Stn Svc Svcs Trml Trng Twr`);
const AS_WRITTEN = new Map(
  [...INITIALS_WITH_VOWELS, ...WORDS_WITHOUT_VOWELS, 'LaGuardia', 'NorCal', 'SoCal'].map((word) => [
    word.toUpperCase(),
    word,
  ]),
);
const ORDINAL = /^\d+(ST|ND|RD|TH)$/;
const INITIALS = /^[B-DF-HJ-NP-TV-XZ]+$|\d/;

export const capitalise = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();

const inNameCase = (word: string): string =>
  AS_WRITTEN.get(word) ?? (INITIALS.test(word) && !ORDINAL.test(word) ? word : capitalise(word));

/** The FAA writes in capitals: "CHICAGO O'HARE INTL" becomes "Chicago O'Hare Intl". */
export function titleCase(text: string, caseOf = inNameCase): string {
  return (
    text
      .replace(/[\p{L}\d]+/gu, (word) => caseOf(word))
      // An air station.
      .replace(/ As$/, ' AS')
      .replace(/\bMc([a-z])/g, (_, letter: string) => `Mc${letter.toUpperCase()}`)
      .replace(/'S\b| (Of|And|At)(?= )/g, (small) => small.toLowerCase())
  );
}

/** Joins the parts that are there. */
export const joinPresent = (parts: (string | false | null | undefined)[], glue: string): string =>
  parts.filter(Boolean).join(glue);
