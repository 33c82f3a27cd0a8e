import { grayscale, PDFDocument, PDFName, PDFString, type PDFPage } from 'pdf-lib';
import proj4 from 'proj4';

// Plates after the FAA's manner, placed by proj4. Points are from the bottom left.

export async function pdfOf(...pages: ((page: PDFPage) => void)[]) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const draw of pages) draw(document.addPage([387.36, 594]));
  return Buffer.from(await document.save());
}

function rules(page: PDFPage, lines: number[][], thickness = 0.7) {
  for (const [x, y, toX, toY] of lines)
    page.drawLine({ start: { x, y }, end: { x: toX, y: toY }, thickness });
}

const FRAME = [
  [18, 45, 369, 45],
  [369, 45, 369, 549],
  [369, 549, 18, 549],
  [18, 549, 18, 45],
];

export const textPage =
  (words: string, margin = '') =>
  (page: PDFPage) => {
    rules(page, FRAME);
    page.drawText(words, { x: 30, y: 520, size: 7, lineHeight: 9 });
    page.drawText(margin, { x: 3, y: 300, size: 5 });
  };

export const FIELD = { lat: 38.95, lon: -121.08 };
export const RUNWAY_ENDS = [
  { lat: 38.9431, lon: -121.0843 },
  { lat: 38.9582, lon: -121.0761 },
];

const conic = proj4(
  `+proj=lcc +lat_0=${FIELD.lat} +lon_0=${FIELD.lon} +lat_1=45 +lat_2=33 +ellps=GRS80`,
);

export function onPaper({ lat, lon }: typeof FIELD, metresPerPt: number, sideways = false) {
  const [east, north] = conic.forward([lon, lat]).map((metres) => metres / metresPerPt);
  return sideways ? [190 - north, 320 + east] : [190 + east, 320 + north];
}

export const APPROACH_SCALE = 176.39;

/** The plan view spans y 200 to 470, less a sketch at the lower left and an inset at the upper right. */
export const approachPage =
  ({ profileRule = true, slipDeg = 0, projection = 'Lambert_Conformal_Conic' } = {}) =>
  (page: PDFPage) => {
    rules(page, [
      ...FRAME,
      [18, 470, 369, 470],
      [18, 230, 130, 230],
      [130, 230, 130, 45],
      [130, 100, 369, 100],
    ]);
    rules(page, [
      [290, 470, 290, 400],
      [290, 400, 369, 400],
    ]);
    if (profileRule) rules(page, [[130, 200, 369, 200]]);
    const fractions = [
      [0.1, 0.1],
      [0.9, 0.1],
      [0.9, 0.9],
      [0.1, 0.9],
    ];
    const GPTS = fractions.flatMap(([x, y]) =>
      conic
        .inverse([(9 + 369 * x - 190) * APPROACH_SCALE, (5 + 584 * y - 320) * APPROACH_SCALE])
        .reverse(),
    );
    GPTS[0] += slipDeg;
    const WKT = PDFString.of(
      `PROJCS["",GEOGCS["",DATUM["",SPHEROID["GRS_1980",6378137.000,298.25722210]]],PROJECTION["${projection}"],` +
        `PARAMETER["Central_Meridian",${FIELD.lon}],PARAMETER["Latitude_Of_Origin",${FIELD.lat}],` +
        'PARAMETER["Standard_Parallel_1",45],PARAMETER["Standard_Parallel_2",33],UNIT["Inch",0.0254]]',
    );
    const viewport = {
      BBox: [9, 5, 378, 589],
      Measure: { Subtype: 'GEO', LPTS: fractions.flat(), GPTS, GCS: { WKT } },
    };
    page.node.set(PDFName.of('VP'), page.doc.context.obj([viewport]));
  };

export const DIAGRAM_SCALE = 6;

export const diagramPage =
  ({ sideways = false, grid = true, scale = DIAGRAM_SCALE } = {}) =>
  (page: PDFPage) => {
    const place = (point: typeof FIELD) => onPaper(point, scale, sideways);
    rules(page, FRAME);
    const [[x, y], [toX, toY]] = RUNWAY_ENDS.map(place);
    const [right, up] = [toY - y, x - toX].map(
      (side) => (2.5 * side) / Math.hypot(toX - x, toY - y),
    );
    const corners = [
      [x + right, y + up],
      [toX + right, toY + up],
      [toX - right, toY - up],
      [x - right, y - up],
    ];
    page.drawSvgPath(`M${corners.map(([across, height]) => `${across},${-height}`).join('L')}Z`, {
      color: grayscale(0),
    });
    page.drawCircle({ x: 80, y: 110, size: 45, borderWidth: 0.5, borderColor: grayscale(0) });
    for (const step of grid ? [-1, 0, 1] : []) {
      const crossing = place({ lat: 38.95 + step / 120, lon: -121 - (10 + step) / 120 });
      rules(
        page,
        [
          [18, crossing[1], 369, crossing[1]],
          [crossing[0], 45, crossing[0], 549],
        ],
        0.3,
      );
    }
  };

export type Chart = [code: string, name: string, pdf: string, more?: string];

/** Airports are keyed by "state FAA-id ICAO-id". */
export function metafileOf(airports: Record<string, Chart[]>, dates = ['12/24/26', '01/21/27']) {
  const states = Object.entries(airports).map(([key, charts]) => {
    const [state, faaId, icaoId = ''] = key.split(' ');
    const records = charts.map(
      ([code, name, pdf, more = '']) =>
        `<record><chart_code>${code}</chart_code><chart_name>${name}</chart_name><pdf_name>${pdf}</pdf_name>${more}</record>`,
    );
    return `<state_code ID="${state}"><city_name><airport_name apt_ident="${faaId}" icao_ident="${icaoId}">${records.join('\n')}</airport_name></city_name></state_code>`;
  });
  return `<?xml version="1.0"?><digital_tpp from_edate="0901Z  ${dates[0]}" to_edate="0901Z  ${dates[1]}">${states.join('')}</digital_tpp>`;
}
