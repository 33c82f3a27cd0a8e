const KEPT_IN_CAPITALS = new Set(
  'AAF AFB AFS AHP ANG ANGB ARB CGAS EMS II III IV LLC MCAF MCAS NAF NAS NASA NOLF SFB SPB US USAF USCG'.split(
    ' ',
  ),
);

export const capitalise = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();

/** The FAA writes in capitals: "CHICAGO O'HARE INTL" becomes "Chicago O'Hare Intl". */
export function titleCase(text: string): string {
  return text
    .replace(/[\p{L}\d]+/gu, (word) => (KEPT_IN_CAPITALS.has(word) ? word : capitalise(word)))
    .replace(/\bMc([a-z])/g, (_, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/'S\b| (Of|And)(?= )/g, (small) => small.toLowerCase());
}

/** Joins the parts that are there. */
export const joinPresent = (parts: (string | false | null | undefined)[], glue: string): string =>
  parts.filter(Boolean).join(glue);
