import { constants, inflateSync } from 'node:zlib';
import { ParseSpeeds, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

const LARGEST_STREAM_BYTES = 256 * 1024 * 1024;

export const parsePdf = (pdf: Buffer): Promise<PDFDocument> =>
  PDFDocument.load(pdf, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
    ignoreEncryption: true,
    throwOnInvalidObject: true,
  });

/** PDFium mends a damaged file without a word, and would draw the plate with parts missing. */
export async function checkWhole(pdf: Buffer): Promise<void> {
  if (!pdf.subarray(0, 1024).includes('%PDF-')) throw new Error('it is not a PDF');
  if (!pdf.subarray(-1024).includes('%%EOF')) throw new Error('it is cut short');
  try {
    const { context, isEncrypted } = await parsePdf(pdf);
    for (const [, object] of isEncrypted ? [] : context.enumerateIndirectObjects()) {
      if (!(object instanceof PDFRawStream)) continue;
      if (object.dict.get(PDFName.of('Filter')) !== PDFName.of('FlateDecode')) continue;
      // Some writers leave a stream's checksum off. Where there is one, it must be right.
      inflateSync(object.contents, {
        finishFlush: constants.Z_SYNC_FLUSH,
        maxOutputLength: LARGEST_STREAM_BYTES,
      });
    }
  } catch (cause) {
    throw new Error('it is damaged', { cause });
  }
}
