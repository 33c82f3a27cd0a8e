import { airspacePart } from './airspace';
import { approachesPart } from './approaches';
import { obstaclesPart } from './obstacles';
import { ourAirportsPart } from './ourAirports';
import type { DatabasePart } from './part';
import { airwaysPart, preferredRoutesPart, terminalRoutesPart } from './routes';
import { stadiumsPart } from './stadiums';

export const PARTS: DatabasePart[] = [
  obstaclesPart,
  ourAirportsPart,
  airspacePart,
  stadiumsPart,
  airwaysPart,
  terminalRoutesPart,
  preferredRoutesPart,
  approachesPart,
];
