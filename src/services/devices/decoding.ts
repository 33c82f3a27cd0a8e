import { DAY_MS } from '@/constants/units';
import type { Advisory } from '@/models/advisories';
import type { Fix } from '@/models/position';
import type { RadarBlock } from '@/models/radar';
import type { Satellite } from '@/models/sky';
import type { OwnReport, Traffic } from '@/models/traffic';
import type { Notam, ReportList, WeatherReport } from '@/models/weather';

// No field holds more than a simulator's 32-bit traffic id.
const LARGEST_FIELD = 2 ** 32;

/** Where a decoder sends what it reads. A listener names only what it wants. */
export interface DecoderListener {
  /** Wall time, which supplies the dates that the protocols leave out. */
  now(): number;
  /** The device's own clock. */
  onTime?(at: number): void;
  /** Valid fixes only, one for each instant. */
  onFix?(fix: Fix): void;
  /** The last fix again, with what a later sentence about the same instant added. */
  onFixRevised?(fix: Fix): void;
  /** From a protocol that only simulators speak. */
  onSimulatedFix?(fix: Fix): void;
  onOwnReport?(own: OwnReport): void;
  onSatellites?(satellites: Satellite[]): void;
  onTraffic?(traffic: Traffic): void;
  /** A ground station was heard, whether or not it had anything to say. */
  onUplink?(): void;
  onWeather?(report: WeatherReport): void;
  onNotam?(notam: Notam): void;
  onNotamCancelled?(id: string): void;
  onAdvisory?(advisory: Advisory): void;
  onAdvisoryCancelled?(id: string): void;
  onRadar?(block: RadarBlock): void;
  /** When a list is heard, and again whenever more of what it names has come. */
  onReportList?(list: ReportList): void;
}

export interface MessageCounts {
  good: number;
  damaged: number;
}

export interface FormatDecoder {
  counts: MessageCounts;
  /** The bytes may start and end anywhere in a message. */
  push(bytes: Uint8Array): void;
  /** Gives up whatever was being held back for the bytes to come. */
  finish(): void;
}

/** The instant closest to `near` at which a UTC clock shows this time of day. */
export function nearestTimeOfDay(msAfterMidnight: number, near: number): number {
  return msAfterMidnight + Math.round((near - msAfterMidnight) / DAY_MS) * DAY_MS;
}

/** Compares times of day alone, since few messages have the date. */
export const timeOfDayGapMs = (a: number, b: number): number =>
  Math.abs(nearestTimeOfDay(a % DAY_MS, b) - b);

/** A blank or garbled field is unknown, not zero. */
export function numberIn(field: string | undefined): number | null {
  const value = field?.trim() ? Number(field) : NaN;
  return Math.abs(value) <= LARGEST_FIELD ? value : null;
}

/** Apps that relay a phone's GPS pass on its -1 for "unknown". */
export const unlessNegative = (value: number | null): number | null =>
  value !== null && value >= 0 ? value : null;
