import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { SaxesParser } from 'saxes';

export type XmlRecord<Field extends string> = Partial<Record<Field, string>>;

export interface XmlLayout<Field extends string> {
  /** The element that holds one record. Every name is given without its prefix. */
  record: string;
  /** Elements at any depth in a record. The first of each name is taken. */
  fields: readonly Field[];
  onOpen?(name: string, attributes: Record<string, string>): void;
  onRecord(record: XmlRecord<Field>): void;
}

const CHUNK_BYTES = 64 * 1024;

/** Streams a gzipped document of any size. Rejects unless it is whole and well formed. */
export function readGzippedXml<Field extends string>(
  body: AsyncIterable<Uint8Array>,
  layout: XmlLayout<Field>,
): Promise<void> {
  const parser = recordParser(layout);
  const unzipped = createGunzip({ chunkSize: CHUNK_BYTES }).setEncoding('utf8');
  return pipeline(body, unzipped, async (chunks) => {
    for await (const chunk of chunks) parser.write(chunk);
    parser.close();
  });
}

export function recordParser<Field extends string>(layout: XmlLayout<Field>): SaxesParser {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const fields = new Set<string>(layout.fields);
  const localName = (name: string): string => name.slice(name.indexOf(':') + 1);
  let record: XmlRecord<Field> = {};
  let openField: Field | null = null;

  const addText = (text: string): void => {
    // The indentation in a container is no value, and must not hide a later field of its name.
    if (openField && text.trim()) record[openField] = (record[openField] ?? '') + text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', (tag) => {
    const name = localName(tag.name);
    layout.onOpen?.(name, tag.attributes);
    if (name === layout.record) record = {};
    openField = fields.has(name) && !(name in record) ? (name as Field) : null;
  });
  parser.on('closetag', (tag) => {
    openField = null;
    // The parser's strings are views of whole chunks. Copies let those chunks be freed.
    if (localName(tag.name) === layout.record) layout.onRecord(structuredClone(record));
  });
  return parser;
}
