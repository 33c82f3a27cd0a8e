import type {
  Airport,
  AirportNotes,
  Frequency,
  NoteTopic,
  Runway,
  WaypointListing,
} from '@/models/airports';

export type RunwayRecord = Omit<Runway, 'airportIdent'>;

export interface FrequencyRecord extends Omit<Frequency, 'airportIdent'> {
  /** A standby frequency, or one on which the station only listens. */
  isSecondary: boolean;
}

/** A field as a source gives it. The writer works out its summary and its index entries. */
export interface AirportRecord extends Airport {
  isMilitary: boolean;
  /** Other codes that should find it, such as an airline's. */
  aliases: string[];
  directoryText: string;
  notes: AirportNotes;
  runways: RunwayRecord[];
  frequencies: FrequencyRecord[];
}

export type WaypointRecord = Omit<WaypointListing, 'isPublic'>;

export function addNote({ notes }: AirportRecord, topic: NoteTopic, text: string): void {
  if (text && !notes[topic]?.includes(text)) (notes[topic] ??= []).push(text);
}
