import type { Point } from '@/models/geo';
import type { Affine } from '@/models/plates';
import { applyAffine } from '@/utils/affine';
import { boxAround } from '@/utils/polygon';
import { apart } from '../../georef/leastSquares';
import { withMemory, type PdfPage } from './pdfium';

export interface Stroke {
  from: Point;
  to: Point;
  widthPt: number;
}

export interface Circle {
  centre: Point;
  radius: number;
}

/** What a page draws in black, in points from its top left. */
export interface Linework {
  widthPt: number;
  heightPt: number;
  /** Straight pieces only. */
  strokes: Stroke[];
  /** The outlines of filled shapes. A curve is given by its control points. */
  shapes: Point[][];
  circles: Circle[];
}

const PATH_OBJECT = 2;
const FORM_OBJECT = 5;
const LINE_TO = 0;
const BEZIER_TO = 1;
const MOVE_TO = 2;
const LIGHTEST_BLACK = 90;

const compose = (outer: Affine, inner: Affine): Affine => ({
  a: outer.a * inner.a + outer.b * inner.d,
  b: outer.a * inner.b + outer.b * inner.e,
  c: outer.a * inner.c + outer.b * inner.f + outer.c,
  d: outer.d * inner.a + outer.e * inner.d,
  e: outer.d * inner.b + outer.e * inner.e,
  f: outer.d * inner.c + outer.e * inner.f + outer.f,
});

/** From a chain of Bézier curves, of whose points every third lies on the line. */
function asCircle(points: Point[]): Circle | null {
  const { x, y, width, height } = boxAround(points);
  const centre = { x: x + width / 2, y: y + height / 2 };
  const radii = points.filter((_, index) => index % 3 === 0).map((point) => apart(point, centre));
  const radius = Math.max(...radii);
  return Math.min(...radii) > 0.95 * radius ? { centre, radius } : null;
}

/** Lettering drawn as outlines makes shapes costly to read, so they are read only when asked for. */
export function readLinework(page: PdfPage, withShapes: boolean): Linework {
  const { pdfium, handle, widthPt, heightPt } = page;
  const linework: Linework = { widthPt, heightPt, strokes: [], shapes: [], circles: [] };

  // PDFium returns values through pointers. This is room for six of 32 bits.
  withMemory(pdfium, 24, (out) => {
    let floats: Float32Array = new Float32Array(0);
    const float = (index: number): number => {
      // A typed array is detached, and its length becomes 0, when PDFium's memory grows.
      if (floats.length === 0) floats = new Float32Array(pdfium.HEAPU8.buffer, out, 6);
      return floats[index];
    };
    const word = (index: number): number => pdfium.HEAP32[out / 4 + index];

    function isBlack(object: number, paint: 'Fill' | 'Stroke'): boolean {
      const known = pdfium[`_FPDFPageObj_Get${paint}Color`](
        object,
        out,
        out + 4,
        out + 8,
        out + 12,
      );
      return known !== 0 && Math.max(word(0), word(1), word(2)) <= LIGHTEST_BLACK;
    }

    function matrixOf(object: number, outer: Affine): Affine {
      pdfium._FPDFPageObj_GetMatrix(object, out);
      const [a, d, b, e, c, f] = [0, 1, 2, 3, 4, 5].map(float);
      return compose(outer, { a, b, c, d, e, f });
    }

    function addPath(object: number, outer: Affine): void {
      pdfium._FPDFPath_GetDrawMode(object, out, out + 4);
      const [fills, strokes] = [word(0) !== 0, word(1) !== 0];
      const filled = withShapes && fills && isBlack(object, 'Fill');
      const stroked = strokes && isBlack(object, 'Stroke');
      if (!filled && !stroked) return;

      const matrix = matrixOf(object, outer);
      pdfium._FPDFPageObj_GetStrokeWidth(object, out);
      const widthPt = float(0) * Math.hypot(matrix.a, matrix.d);
      let ring: Point[] = [];
      let curved = 0;
      const count = pdfium._FPDFPath_CountSegments(object);
      for (let index = 0; index < count; index++) {
        const segment = pdfium._FPDFPath_GetPathSegment(object, index);
        const type = pdfium._FPDFPathSegment_GetType(segment);
        pdfium._FPDFPathSegment_GetPoint(segment, out, out + 4);
        const to = applyAffine(matrix, { x: float(0), y: float(1) });
        if (type === MOVE_TO || index === 0) {
          [ring, curved] = [[], 0];
          if (filled) linework.shapes.push(ring);
        } else if (stroked) {
          if (type === LINE_TO) linework.strokes.push({ from: ring[ring.length - 1], to, widthPt });
          if (pdfium._FPDFPathSegment_GetClose(segment)) {
            linework.strokes.push({ from: to, to: ring[0], widthPt });
          }
        }
        ring.push(to);
        if (type === BEZIER_TO) curved++;
      }
      const circle = stroked && curved >= 12 && asCircle(ring.slice(0, curved + 1));
      if (circle) linework.circles.push(circle);
    }

    function add(object: number, outer: Affine): void {
      const type = pdfium._FPDFPageObj_GetType(object);
      if (type === PATH_OBJECT) addPath(object, outer);
      if (type !== FORM_OBJECT) return;
      const matrix = matrixOf(object, outer);
      const count = pdfium._FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) {
        add(pdfium._FPDFFormObj_GetObject(object, index), matrix);
      }
    }

    const fromTopLeft = { a: 1, b: 0, c: 0, d: 0, e: -1, f: heightPt };
    const count = pdfium._FPDFPage_CountObjects(handle);
    for (let index = 0; index < count; index++) {
      add(pdfium._FPDFPage_GetObject(handle, index), fromTopLeft);
    }
  });
  return linework;
}
