import type { AdvisoryApi } from './advisories';
import type { DeviceLink } from './devices';
import type { Documents } from './documents';
import type { GeocodeApi } from './geocode';
import type { PackageApi } from './packageApi';
import type { Fix } from './position';
import type { RadarApi } from './radar';
import type { OrientationLock } from './settings';
import type { FileStore } from './storage';
import type { WeatherApi } from './weather';

export type Cancel = () => void;

/** Its timers go on with the screen off during a flight, which `setTimeout` does not. */
export interface Clock {
  /** Wall time in epoch milliseconds, for cycles and report ages. */
  now(): number;
  /** Milliseconds for timeouts. They count the phone's sleep, and never run backwards. */
  monotonic(): number;
  after(delayMs: number, task: () => void): Cancel;
  every(periodMs: number, task: () => void): Cancel;
}

/** Holds small strings only. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface LocationSource {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects, or later calls `onEnd`, when the phone cannot give fixes, as with location off. */
  watch(onFix: (fix: Fix) => void, onEnd: () => void): Promise<Cancel>;
  /**
   * A second watch that never pauses, and keeps the app running in the background. Hold one at a
   * time. A fix may come by either watch. It may reject unless the app is in front and location is
   * on.
   */
  watchInFlight(onFix: (fix: Fix) => void): Promise<Cancel>;
}

export interface Connection {
  /** A receiver's Wi-Fi is a connection but not the internet, so it is not online. */
  online: boolean;
  metered: boolean;
}

export interface NetworkStatus {
  current(): Connection;
  onChange(listener: (connection: Connection) => void): Cancel;
}

export type SqlValue = string | number | null;

export interface SqlDatabase {
  all<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlReader {
  /** Opens a file of the FileStore in place, for reading. */
  open(localPath: string): Promise<SqlDatabase>;
}

export type HapticKind = 'selection' | 'tap' | 'success' | 'warning';

export interface Handset {
  appVersion: string;
  keepAwake(): Cancel;
  lockOrientation(lock: OrientationLock): void;
  haptic(kind: HapticKind): void;
  openSystemSettings(): void;
  onForegroundChange(listener: (inForeground: boolean) => void): Cancel;
}

export interface ImageReader {
  /** Red, green, blue and alpha, row by row. Rejects what is not an image. */
  pixels(encoded: Uint8Array): Promise<Uint8Array>;
}

/** Sounds with the silent switch on and the screen off, and ducks other audio meanwhile. */
export interface Speech {
  /** Cuts off what is being said. Resolves once said or cut off, and rejects if the phone cannot speak. */
  say(words: string): Promise<void>;
  stop(): void;
}

export type DataApi = PackageApi & WeatherApi & AdvisoryApi & RadarApi & GeocodeApi;

export interface Ports {
  api: DataApi;
  clock: Clock;
  documents: Documents;
  files: FileStore;
  handset: Handset;
  images: ImageReader;
  keyValues: KeyValueStore;
  links: DeviceLink[];
  location: LocationSource;
  network: NetworkStatus;
  speech: Speech;
  sql: SqlReader;
}
