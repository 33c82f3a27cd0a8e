/** Capitals and digits only, so that "O’Hare", "ohare" and "Montréal" match as they sound. */
export function searchWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]|['‘’`]/g, '')
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? []
  );
}
