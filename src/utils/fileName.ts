/** Letters, digits and dashes only, which every system and mail program takes. */
export const fileName = (title: string, extension: string): string =>
  `${(title.match(/[A-Za-z0-9]+/g) ?? ['Isogon']).join('-').slice(0, 60)}.${extension}`;
