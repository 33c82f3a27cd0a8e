import { METRES_PER_FOOT } from '@/constants/units';
import { initialBearing } from '@/utils/geodesy';
import { approachesAt } from './approaches';
import type { Field } from './field';
import { BOTTOM, FRAME, RIGHT } from './page';
import { drawPavement, fieldMap } from './pavement';
import { at, line, panel, paragraph, text, type Lettering, type Pen } from './pen';
import { mark } from './symbols';

const BOOK: Lettering = { face: 'book', size: 6.4 };
const LEFT = FRAME.x + 8;

export interface Minimums {
  name: string;
  category: 'takeoffMinimums' | 'alternateMinimums';
  entry(field: Field): string[];
}

export const MINIMUMS: Minimums[] = [
  {
    name: 'TAKEOFF MINIMUMS',
    category: 'takeoffMinimums',
    entry({ runways, magnetic, elevationFt }) {
      const ends = runways.flatMap((runway) =>
        runway.ends.map((end, index) => ({
          name: `*Rwy ${end.id},*`,
          heading: magnetic(initialBearing(end, runway.ends[1 - index])),
        })),
      );
      return [
        'TAKEOFF MINIMUMS AND (OBSTACLE) DEPARTURE PROCEDURES',
        'TAKEOFF MINIMUMS:',
        ...ends
          .slice(0, 2)
          .map(
            ({ name }, index) =>
              `${name} 400-2 or std. with a min. climb of ${260 + 45 * index}' per NM to 900.`,
          ),
        'DEPARTURE PROCEDURE:',
        ...ends.map(
          ({ name, heading }) =>
            `${name} climb on heading ${heading} to 2000 before proceeding on course.`,
        ),
        'TAKEOFF OBSTACLE NOTES:',
        ...ends.map(
          ({ name }, index) =>
            `${name} trees beginning ${840 + 173 * index}' from DER, ${310 + 41 * index}' ${index % 2 ? 'left' : 'right'} of centerline, up to ${elevationFt + 96 + 7 * index}' MSL.`,
        ),
      ];
    },
  },
  {
    name: 'ALTERNATE MINIMUMS',
    category: 'alternateMinimums',
    entry: (field) => [
      ...approachesAt(field).map(
        ({ title }) =>
          `*${title}* Categories A, B, 900-2; Category C, 1000-2¾; Category D, 1000-3.`,
      ),
      'NA when local weather not available.',
    ],
  },
];

export function drawMinimumsPage(pen: Pen, { name, entry }: Minimums, fields: Field[]): void {
  for (const y of [FRAME.y - 8, BOTTOM + 10]) {
    text(pen, name.replace('MINIMUMS', 'MINS'), at(LEFT + 9, y), {
      size: 12,
      face: 'bold',
      align: 'left',
    });
    for (const x of [LEFT, RIGHT - 8]) mark(pen, name[0], at(x, y));
  }
  let y = FRAME.y + 8;
  for (const field of fields) {
    y = paragraph(pen, `*${field.city}, WA*\n${field.name} (${field.faaId})`, at(LEFT, y), 330, {
      ...BOOK,
      size: 8.5,
    });
    y = paragraph(pen, entry(field).join('\n'), at(LEFT + 8, y), 326, BOOK) + 14;
  }
}

const inMinutes = (degrees: number): string =>
  `${Math.floor(degrees)}°${((degrees % 1) * 60).toFixed(2)}'`;

export function drawSupplement(pen: Pen, field: Field): void {
  const { name, faaId, city, lat, lon, elevationFt, runways, radios, fuel } = field;
  text(pen, 'WASHINGTON', at(194, 35), { size: 10, face: 'bold' });
  line(pen, [at(LEFT, FRAME.y), at(RIGHT - 8, FRAME.y)], 1.2);
  text(pen, `*${name}*`, at(LEFT, 55), { ...BOOK, size: 8.5, align: 'left' });
  text(pen, `*${city}*\nIAP, AD`, at(RIGHT - 8, 58), { ...BOOK, align: 'right' });

  const sketch = { x: RIGHT - 138, y: 70, width: 130, height: 150 };
  panel(pen, sketch);
  const longestFt = Math.max(...runways.map(({ lengthFt }) => lengthFt));
  drawPavement(pen, fieldMap(field, sketch, (longestFt * METRES_PER_FOOT) / 116));

  const beside = [
    `(${faaId})(K${faaId}) UTC-8(-7DT) N${inMinutes(lat)} W${inMinutes(-lon)}`,
    `${elevationFt} B NOTAM FILE ${faaId}`,
    ...runways.flatMap(({ id, lengthFt, widthFt, ends }) => [
      `*RWY ${id.replace('/', '-')}:* H${lengthFt}X${widthFt} ${lengthFt > 6000 ? 'HIRL' : 'MIRL'}`,
      ...ends.map((end) => {
        const notes = [
          end.approachLights,
          end.vgsiType,
          end.displacedThresholdFt && `Thld dsplcd ${end.displacedThresholdFt}'`,
          end.rightTraffic && 'Rgt tfc',
        ];
        return `*RWY ${end.id}:* ${notes.filter(Boolean).join('. ')}.`;
      }),
    ]),
    `*SERVICE: FUEL* ${fuel.replaceAll(',', ', ')}`,
    '*NOISE:* Noise sensitive areas on all sides of arpt. Use the published abatement routes 0600-1500Z.',
    '*AIRPORT REMARKS:* Attended continuously. Flocks of birds on and invof arpt. Read back all rwy holding instructions. Portions of the ramp not visible from twr. These remarks are invented.',
  ];
  const beneath = [
    '*COMMUNICATIONS:*',
    radios.map(([use, mhz]) => `*${use}* ${mhz}`).join(' '),
    '*RADIO AIDS TO NAVIGATION:* NOTAM FILE SEA.',
    `*SEATTLE (H) VORTACW* 116.8 SEA Chan 115`,
    ...runways
      .flatMap(({ ends }) => ends)
      .flatMap(({ id, ils }) =>
        ils ? `*ILS* ${ils.localizerFrequencyMhz} ${ils.identifier} Rwy ${id}.` : [],
      ),
  ];
  const y = Math.max(
    paragraph(pen, beside.join('\n'), at(LEFT + 8, 63), 190, BOOK),
    sketch.y + sketch.height + 4,
  );
  const foot = paragraph(pen, beneath.join('\n'), at(LEFT + 8, y), 326, BOOK) + 6;
  line(pen, [at(LEFT, foot), at(RIGHT - 8, foot)], 1.2);
}
