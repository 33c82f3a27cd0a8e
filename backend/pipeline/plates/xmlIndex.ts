import { SaxesParser } from 'saxes';
import { errorMessage } from '@/utils/errorMessage';

export interface XmlRecord {
  /** The text of each element within it, by name. */
  texts: Record<string, string[] | undefined>;
  /** The attributes of each element that it lies within, by name. */
  within: Record<string, Record<string, string | undefined> | undefined>;
}

export interface IndexDates {
  effectiveAt: number;
  expiresAt: number;
}

/** From "0901Z  10/29/26". */
function instantOf(text = ''): number {
  const [, hour, minute, month, day, year] =
    /^(\d\d)(\d\d)Z\s+(\d\d?)\/(\d\d?)\/(?:20)?(\d\d)$/i.exec(text.trim())?.map(Number) ?? [];
  const date = new Date(Date.UTC(2000 + year, month - 1, day, hour, minute));
  if (date.getUTCMonth() !== month - 1)
    throw new Error(`"${text}" is not a date like 0901Z 10/29/26`);
  return date.getTime();
}

/** Reads either of the FAA's indexes of PDFs. Names of elements and attributes are lower-cased. */
export function readXmlIndex(
  file: { name: string; bytes: Buffer },
  elements: { root: string; record: string },
  take: (record: XmlRecord) => void,
): IndexDates {
  const parser = new SaxesParser();
  const within: XmlRecord['within'] = {};
  let texts: XmlRecord['texts'] | null = null;
  let text = '';
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    if (texts) return;
    const element = name.toLowerCase();
    if (!within[elements.root] && element !== elements.root) {
      throw new Error(`it starts with <${name}> and not <${elements.root}>`);
    }
    if (element === elements.record) texts = {};
    within[element] = Object.fromEntries(
      Object.entries(attributes).map(([key, value]) => [key.toLowerCase(), value.trim()]),
    );
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', ({ name }) => {
    if (!texts) return;
    const element = name.toLowerCase();
    if (element !== elements.record) return void (texts[element] ??= []).push(text.trim());
    take({ texts, within });
    texts = null;
  });

  try {
    parser.write(new TextDecoder().decode(file.bytes)).close();
    const root = within[elements.root];
    return { effectiveAt: instantOf(root?.from_edate), expiresAt: instantOf(root?.to_edate) };
  } catch (cause) {
    throw new Error(`${file.name} cannot be read: ${errorMessage(cause)}`, { cause });
  }
}
