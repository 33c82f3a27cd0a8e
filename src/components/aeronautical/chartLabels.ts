import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { ChartReader } from '@/services/aeronautical/chartReader';
import { MINOR_FIELD_ZOOM, type ChartedField } from '@/services/aeronautical/fields';
import { createSpacing } from '@/services/aeronautical/spacing';
import { stateNames } from '@/services/charts/backdrop';
import { pointGap } from '@/utils/camera';
import { groupBy } from '@/utils/groupBy';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { nearestOnOutline } from '@/utils/polygon';
import type { Label } from '../surface/labels/art';
import { airspaceLabels } from './airspaceLabels';
import { fieldLabel, runwayLabels } from './fieldLabels';
import { linesArt, type Line } from './lettering';
import type { Print } from './pens';
import { airwayLabels, navaidLabel } from './routeLabels';

const RUNWAY_CLEARANCE_PT = 24;
const STATE_ZOOMS = { from: 3.25, below: 6 };
const STATE_SPOTS = [0, -16, 16, -32, 32].map((y) => ({ x: 0, y }));

/** How the printed chart on show lies over a box. */
export interface Paper {
  covers(point: Point): boolean;
  coversAll: boolean;
  isLegible: boolean;
}

function stateLabels(print: Print): Label[] {
  const { zoom, inks } = print;
  if (zoom < STATE_ZOOMS.from || zoom >= STATE_ZOOMS.below) return [];
  const toLine = (word: string): Line => [word.toUpperCase(), zoom < 4.5 ? 10 : 12, inks.region];
  return stateNames().map(([name, lat, lon]) => ({
    id: `state ${name}`,
    priority: 'place',
    at: mercator.toPlane({ lat, lon }),
    text: linesArt(print, name.split(' ').map(toLine)),
    spots: STATE_SPOTS,
  }));
}

/** Drops the labels, and the spots on the plane, that stand where they may not. */
const keepOff = (labels: Label[], isBarred: (point: Point) => boolean): Label[] =>
  labels.flatMap((label) => {
    if (!label.spots?.[0].at) return isBarred(label.at) ? [] : label;
    const spots = label.spots.filter(({ at }) => !isBarred(at!));
    return spots.length > 0 ? { ...label, spots } : [];
  });

const isMinor = ({ fromZoom }: ChartedField): boolean => fromZoom >= MINOR_FIELD_ZOOM;

/** Leaves a city's name only to the first of its airports. */
function citiesOnce(fields: ChartedField[]): ChartedField[] {
  const byCity = groupBy(fields, ({ city }) => city);
  return fields.map((field) =>
    byCity.get(field.city)![0] === field ? field : { ...field, city: null },
  );
}

/** The most important first. Over a printed chart only airports show, once its print is too small. */
export async function chartLabels(
  reader: ChartReader,
  print: Print,
  box: Box,
  paper: Paper,
): Promise<Label[]> {
  if (paper.coversAll && paper.isLegible) return [];
  const [fields, named] = await Promise.all([
    reader.fields(box, print.zoom),
    paper.coversAll ? null : reader.named(box, print.zoom),
  ]);
  const scale = scaleAtZoom(print.zoom);
  const claim = createSpacing(scale);
  const runways = named?.runways.filter(({ ends }) => !paper.covers(ends[0])) ?? [];
  const byField = groupBy(runways, ({ airportId }) => airportId);
  const labelOf = (field: ChartedField): Label | [] =>
    fieldLabel(print, field, byField.get(field.id) ?? [], claim);

  const airports = citiesOnce(fields.filter((field) => !isMinor(field))).flatMap(labelOf);
  if (!named) return airports;
  const navaids = named.navaids.flatMap((navaid) => navaidLabel(print, navaid, claim));
  const isOnRunway = (at: Point): boolean =>
    runways.some(
      ({ ends }) => pointGap(nearestOnOutline(ends, at), at) * scale < RUNWAY_CLEARANCE_PT,
    );
  const heights = await airspaceLabels(print, named.volumes, box);
  const rest = [
    ...runways.flatMap((runway) => runwayLabels(print, runway)),
    ...keepOff(heights, isOnRunway),
    ...navaids,
    ...airwayLabels(print, named.legs, claim),
    ...fields.filter(isMinor).flatMap(labelOf),
    ...stateLabels(print),
  ];
  return [
    ...(paper.isLegible ? keepOff(airports, paper.covers) : airports),
    ...keepOff(rest, paper.covers),
  ];
}
