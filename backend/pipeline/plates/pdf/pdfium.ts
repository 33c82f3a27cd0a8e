import { PDFiumModule } from '@hyzyla/pdfium';
import { checkWhole } from './checkWhole';

type Call = (...values: number[]) => number;

/** The parts of PDFium's public C interface that the package exports without declaring. */
type Undeclared =
  | '_FPDF_InitLibrary'
  | '_FPDFFormObj_CountObjects'
  | '_FPDFFormObj_GetObject'
  | '_FPDFPageObj_GetFillColor'
  | '_FPDFPageObj_GetStrokeColor'
  | '_FPDFPageObj_GetStrokeWidth'
  | '_FPDFPageObj_GetMatrix'
  | '_FPDFPath_CountSegments'
  | '_FPDFPath_GetDrawMode'
  | '_FPDFPath_GetPathSegment'
  | '_FPDFPathSegment_GetClose'
  | '_FPDFPathSegment_GetPoint'
  | '_FPDFPathSegment_GetType';

export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & Record<Undeclared, Call>;

/** Valid only during the call that it is handed to. */
export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
  widthPt: number;
  heightPt: number;
}

/** Four bytes a pixel: red, green, blue and one that is ignored. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const PIXELS_PER_POINT = 300 / 72;

// 300 dpi of this fills the 4,096 px texture that every phone has.
const LONGEST_SIDE_PT = 983;

const BITMAP_BGRX = 3;
const REVERSE_BYTE_ORDER = 0x10;

let loaded: Promise<Pdfium> | undefined;

async function load(): Promise<Pdfium> {
  const pdfium = (await PDFiumModule({})) as Pdfium;
  pdfium._FPDF_InitLibrary();
  return pdfium;
}

export function withMemory<Result>(
  { wasmExports }: Pdfium,
  bytes: number,
  work: (address: number) => Result,
): Result {
  const address = wasmExports.malloc(bytes);
  try {
    return work(address);
  } finally {
    wasmExports.free(address);
  }
}

function readPage<Result>(
  pdfium: Pdfium,
  document: number,
  index: number,
  read: (page: PdfPage, index: number) => Result,
): Result {
  const handle = pdfium._FPDF_LoadPage(document, index);
  if (!handle) throw new Error(`page ${index + 1} is damaged`);
  try {
    const widthPt = Number(pdfium._FPDF_GetPageWidth(handle).toFixed(2));
    const heightPt = Number(pdfium._FPDF_GetPageHeight(handle).toFixed(2));
    if (Math.max(widthPt, heightPt) > LONGEST_SIDE_PT) {
      throw new Error(`page ${index + 1} is longer than ${LONGEST_SIDE_PT} points`);
    }
    return read({ pdfium, handle, widthPt, heightPt }, index);
  } finally {
    pdfium._FPDF_ClosePage(handle);
  }
}

export async function readPages<Result>(
  pdf: Buffer,
  read: (page: PdfPage, index: number) => Result,
  mostPages = Infinity,
): Promise<Result[]> {
  await checkWhole(pdf);
  const pdfium = await (loaded ??= load());
  try {
    return withMemory(pdfium, pdf.length, (address) => {
      pdfium.HEAPU8.set(pdf, address);
      const document = pdfium._FPDF_LoadMemDocument(address, pdf.length, 0);
      try {
        const length = document && Math.min(mostPages, pdfium._FPDF_GetPageCount(document));
        if (length < 1) throw new Error('it is damaged');
        return Array.from({ length }, (_, index) => readPage(pdfium, document, index, read));
      } finally {
        pdfium._FPDF_CloseDocument(document);
      }
    });
  } catch (error) {
    // After a WebAssembly trap, PDFium's memory cannot be trusted with the next file.
    if (error instanceof WebAssembly.RuntimeError) loaded = undefined;
    throw error;
  }
}

/** The pixels are valid only during `take`. */
export function renderPage<Result>(page: PdfPage, take: (raster: Raster) => Result): Result {
  const { pdfium, handle } = page;
  const width = Math.round(page.widthPt * PIXELS_PER_POINT);
  const height = Math.round(page.heightPt * PIXELS_PER_POINT);
  const bytes = width * height * 4;
  return withMemory(pdfium, bytes, (address) => {
    pdfium.HEAPU8.fill(255, address, address + bytes);
    const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, BITMAP_BGRX, address, width * 4);
    pdfium._FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, REVERSE_BYTE_ORDER);
    pdfium._FPDFBitmap_Destroy(bitmap);
    return take({ pixels: pdfium.HEAPU8.subarray(address, address + bytes), width, height });
  });
}

export function pageText({ pdfium, handle }: PdfPage): string {
  const text = pdfium._FPDFText_LoadPage(handle);
  try {
    const length = Math.max(0, pdfium._FPDFText_CountChars(text));
    return withMemory(pdfium, 2 * (length + 1), (address) => {
      const written = pdfium._FPDFText_GetText(text, 0, length, address);
      return Buffer.from(pdfium.HEAPU8.subarray(address, address + 2 * written)).toString(
        'utf16le',
      );
    });
  } finally {
    pdfium._FPDFText_ClosePage(text);
  }
}
