import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Flight, TrackedFlight, TrackPoint } from '@/models/flights';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import { readStored, writeStored } from '@/stores/storedStore';
import type { AirportService } from '../airports/airportService';
import type { MotionService } from '../motion/motionService';
import type { OwnshipService } from '../ownship/ownshipService';
import type { SettingsService } from '../settings/settingsService';
import { isFlying } from '../terrain/clearance';
import type { TerrainService } from '../terrain/terrainService';
import {
  extend,
  finished,
  hasLapsed,
  hasLeftField,
  newRecording,
  pointOf,
  RECORDING_FORMAT,
  withTotals,
  type Recording,
} from './recording';
import { fieldAt, PROOF_MS, showsFlight } from './rules';
import type { TrackFiles } from './trackFiles';

export interface RecorderNeeds extends Pick<Ports, 'clock' | 'keyValues'> {
  airports: Pick<AirportService, 'nearest'>;
  motion: MotionService;
  ownship: Pick<OwnshipService, 'store'>;
  settings: Pick<SettingsService, 'store'>;
  terrain: Pick<TerrainService, 'store'>;
}

// Slower than any airplane flies into a wind that it would take off in.
const STOPPING_KT = 10;

/** Follows the live fix, shows the flight in progress, and hands each finished one to `keep`. */
export function createRecorder(
  { airports, clock, keyValues, motion, ownship, settings, terrain }: RecorderNeeds,
  tracks: TrackFiles,
  keep: (flight: Flight) => void,
): Readable<{ current: TrackedFlight | null }> {
  const store = createStore<{ current: TrackedFlight | null }>(() => ({ current: null }));
  let open: Recording | null = null;
  let isResuming = true;

  const show = (): void =>
    store.setState({ current: open?.hasFlown ? { flight: open.flight, track: open.track } : null });

  function note(recording: Recording, changes: Partial<Flight> = {}): void {
    if (recording !== open) return;
    open.flight = { ...open.flight, ...changes };
    writeStored(keyValues, RECORDING_FORMAT, { flight: open.flight, hasFlown: open.hasFlown });
    show();
  }

  function close(): void {
    if (!open) return;
    if (open.hasFlown) keep(finished(open));
    // A file that cannot be removed is never listed, and takes little room.
    else tracks.remove(open.flight.id).catch(() => undefined);
    keyValues.remove(RECORDING_FORMAT.key);
    open = null;
    show();
  }

  async function startRun(recording: Recording, start: TrackPoint): Promise<void> {
    const run = { start, isFromField: false, signsSince: null };
    recording.run = run;
    note(recording);
    const from = await fieldAt(airports, start);
    run.isFromField = from !== null;
    if (start === recording.track[0]) note(recording, { from });
  }

  function atFlyingSpeed(recording: Recording, fix: Position, point: TrackPoint): void {
    const { run, hasFlown, flight, track } = recording;
    if (hasFlown && flight.landedAt === null) return;
    if (!run) return void startRun(recording, hasFlown ? point : track[0]);
    const hasSigns = showsFlight(fix, terrain.store.getState().aboveGroundFt, run, point.at);
    run.signsSince = hasSigns ? (run.signsSince ?? point.at) : null;
    if (run.signsSince === null || point.at - run.signsSince < PROOF_MS) return;
    Object.assign(recording, { hasFlown: true, run: null });
    note(recording, { landedAt: null, to: null });
  }

  async function atTaxiSpeed(
    recording: Recording,
    fix: Position,
    point: TrackPoint,
  ): Promise<void> {
    recording.run = null;
    if (!recording.hasFlown || hasLeftField(recording)) return close();
    if (recording.flight.landedAt !== null) return;
    const to = await fieldAt(airports, point);
    // With no terrain, slow flight into a wind has the speed of a taxi.
    const isGroundKnown = terrain.store.getState().aboveGroundFt !== null;
    const isDown = to !== null || isGroundKnown || (fix.groundSpeedKt ?? Infinity) < STOPPING_KT;
    const { since } = motion.store.getState();
    if (isDown) note(recording, { landedAt: Math.max(since ?? 0, point.at - PROOF_MS), to });
  }

  function closeIfOver(): void {
    if (!open) return;
    const { phase, since } = motion.store.getState();
    // Just after a restart nothing has been seen to move, which is not yet parking.
    const hasParked = phase === 'parked' && (since !== null || hasLapsed(open.flight, clock.now()));
    if (hasParked || !settings.store.getState().recordsFlights) close();
  }

  function follow(fix: Position): void {
    const { phase } = motion.store.getState();
    const isSimulated = fix.source === 'simulator';
    const point = pointOf(fix, clock.now());
    if (open && hasLapsed(open.flight, point.at)) close();
    if (open && open.flight.isSimulated !== isSimulated) {
      // The phone's own GPS takes over while a simulator is paused.
      if (!isFlying(fix, null)) return;
      close();
    }
    if (phase === 'airborne' && settings.store.getState().recordsFlights)
      open ??= newRecording(Math.round(clock.now()), point, isSimulated);
    if (!open || phase === 'parked') return;
    if (extend(open, point, fix.groundSpeedKt)) {
      tracks.save(open.flight.id, open.track);
      show();
    }
    if (phase === 'airborne') atFlyingSpeed(open, fix, point);
    else void atTaxiSpeed(open, fix, point);
  }

  async function resume(): Promise<void> {
    const stored = readStored(keyValues, RECORDING_FORMAT);
    if (stored) {
      const track = await tracks.read(stored.flight.id).catch(() => []);
      open = { ...stored, flight: withTotals(stored.flight, track), track, run: null };
      if (track.length === 0 || hasLapsed(open.flight, clock.now())) close();
      show();
    }
    isResuming = false;
  }

  ownship.store.subscribe(({ fix }, before) => {
    if (fix && fix !== before.fix && !isResuming) follow(fix);
  });
  motion.store.subscribe(closeIfOver);
  settings.store.subscribe(closeIfOver);
  clock.every(5 * SECOND_MS, closeIfOver);
  void resume();
  return store;
}
