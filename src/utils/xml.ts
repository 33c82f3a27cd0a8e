import { SaxesParser } from 'saxes';

const MAX_DEPTH = 32;

export interface XmlElement {
  /** In lower case, with no prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** The root element. Throws unless the text is whole and well formed. No declared entity is expanded. */
export function readXml(text: string): XmlElement {
  const open: XmlElement[] = [{ name: '', attributes: {}, children: [], text: '' }];
  const addText = (piece: string): void => void (open[open.length - 1].text += piece);
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (open.length > MAX_DEPTH) parser.fail(`nested more than ${MAX_DEPTH} deep.`);
    const element = {
      name: name.replace(/^.*:/, '').toLowerCase(),
      attributes,
      children: [],
      text: '',
    };
    open[open.length - 1].children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write(text.trim()).close();
  return open[0].children[0];
}

/** The elements at the end of a path of names, in the document's order. */
export const elementsAt = (root: XmlElement, ...path: string[]): XmlElement[] =>
  path.reduce(
    (parents, step) =>
      parents.flatMap(({ children }) => children.filter(({ name }) => name === step)),
    [root],
  );

export const textAt = (root: XmlElement, ...path: string[]): string =>
  elementsAt(root, ...path)[0]?.text.trim() ?? '';

const ESCAPES: Partial<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** XML has no way to write most control characters, so they become spaces. */
const escaped = (value: string | number): string =>
  String(value).replace(/[&<>"]|[^ -\uFFFD]/g, (character) => ESCAPES[character] ?? ' ');

/** A list holds elements that are already written. Any other content is text. */
export function tag(
  name: string,
  content: string | number | string[],
  attributes: Record<string, string> = {},
): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escaped(value)}"`);
  const inside = Array.isArray(content) ? ['', ...content, ''].join('\n') : escaped(content);
  return `<${name}${pairs.join('')}>${inside}</${name}>`;
}

export const xmlDocument = (root: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`;
