import { airspacePart } from './airspace';
import { obstaclesPart } from './obstacles';
import { ourAirportsPart } from './ourAirports';
import type { DatabasePart } from './part';

export const PARTS: DatabasePart[] = [obstaclesPart, ourAirportsPart, airspacePart];
