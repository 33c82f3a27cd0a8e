import { DEVICE_LOST_MS } from '@/constants/devices';
import { DEVICE_FIX_PRIORITY_MS } from '@/constants/thresholds';
import { SECOND_MS } from '@/constants/units';
import { LinkError, type Device, type DeviceLink, type Endpoint } from '@/models/devices';
import type { Clock } from '@/models/ports';
import type { Fix } from '@/models/position';
import type { Satellite } from '@/models/sky';
import type { DecoderListener } from './decoding';
import { keepOpen } from './keepOpen';
import { SKY_LIFETIME_MS } from './nmea/nmeaSky';
import { createStreamDecoder } from './streamDecoder';

const CHECK_MS = 250;
const RATE_SPAN_S = 5;
// A socket that was open while the phone slept, or whose Wi-Fi has gone, may never say so.
const REOPEN_AFTER_MS = 8000;
// Some receivers give ten fixes a second, and each one renders the strip again.
const MIN_FIX_GAP_MS = 180;

export type Consumers = Omit<DecoderListener, 'now'>;

interface SessionOptions {
  clock: Clock;
  link: DeviceLink | undefined;
  endpoint: Endpoint;
  /** Null for a device that is only written to. */
  consumers: Consumers | null;
  onChange(changes: Partial<Device>): void;
}

export interface DeviceSession {
  /** Dropped, not queued, while the link is closed or still busy: old steering is worse than none. */
  send(sentences: string[]): void;
  /** Opens the link afresh unless it has just been heard from. */
  wake(): void;
  stop(): void;
}

/** One device for as long as it is switched on: its link, its decoder and its signs of life. */
export function startSession({
  clock,
  link,
  endpoint,
  consumers,
  onChange,
}: SessionOptions): DeviceSession {
  /** On the monotonic clock. */
  const last = { opening: 0, bytes: -Infinity, message: -Infinity, fix: -Infinity, sky: -Infinity };
  const since = (event: keyof typeof last): number => clock.monotonic() - last[event];
  const totals: number[] = [];
  let firstOutcomeAt = Infinity;
  let state: Device['state'] = 'connecting';
  let lastMessageAt: number | null = null;
  let lastUplinkAt: number | null = null;
  let satellites: Satellite[] = [];
  let passOnNewestFix: (() => void) | null = null;
  let sent = 0;
  let isSending = false;

  const holdFix = (consume: ((fix: Fix) => void) | undefined) =>
    consume && ((fix: Fix): void => void (passOnNewestFix = () => consume(fix)));

  const decoder = createStreamDecoder({
    ...consumers,
    now: clock.now,
    onFix: holdFix(consumers?.onFix),
    onSimulatedFix: holdFix(consumers?.onSimulatedFix),
    onUplink: () => void (lastUplinkAt = clock.now()),
    onSatellites(list) {
      satellites = list;
      last.sky = clock.monotonic();
    },
  });

  function publish(changes: Partial<Device> = {}): void {
    if (state === 'off') return;
    onChange({
      state,
      lastMessageAt,
      lastUplinkAt,
      damagedMessages: decoder.counts().damaged,
      hearsBytes: since('bytes') < DEVICE_FIX_PRIORITY_MS,
      hasFix: since('fix') < DEVICE_FIX_PRIORITY_MS,
      satellites: state === 'connected' && since('sky') < SKY_LIFETIME_MS ? satellites : null,
      ...changes,
    });
  }

  function enter(next: Device['state']): void {
    if (state === next || state === 'off') return;
    state = next;
    publish(next === 'connected' ? { error: null } : {});
  }

  function noteMessage(): void {
    last.message = clock.monotonic();
    lastMessageAt = clock.now();
    enter('connected');
  }

  function receive(bytes: Uint8Array): void {
    const before = decoder.counts().good;
    last.bytes = clock.monotonic();
    if (endpoint.transport === 'udp') decoder.pushDatagram(bytes);
    else decoder.push(bytes);
    if (passOnNewestFix && since('fix') >= MIN_FIX_GAP_MS) {
      last.fix = clock.monotonic();
      passOnNewestFix();
    }
    passOnNewestFix = null;
    if (decoder.counts().good > before) noteMessage();
  }

  const kept = keepOpen({
    clock,
    link,
    address: endpoint.address,
    onBytes: (bytes) => void (consumers && receive(bytes)),
    onOutcome(error) {
      last.opening = clock.monotonic();
      firstOutcomeAt = Math.min(firstOutcomeAt, last.opening);
      isSending = false;
      publish({ error });
    },
  });

  const stopChecking = clock.every(CHECK_MS, () => {
    // Bluetooth can take longer than this to connect, so silence counts from the first outcome.
    const silentMs = Math.min(since('message'), clock.monotonic() - firstOutcomeAt);
    if (silentMs >= DEVICE_LOST_MS) enter('lost');
    if (since('message') <= CHECK_MS) kept.resetBackoff();
    if (Math.min(since('message'), since('opening')) >= REOPEN_AFTER_MS) kept.reopen();
  });

  const stopCounting = clock.every(SECOND_MS, () => {
    totals.push(decoder.counts().good + sent);
    if (totals.length > RATE_SPAN_S + 1) totals.shift();
    const seconds = totals.length - 1;
    publish({ messagesPerSecond: seconds > 0 ? (totals[seconds] - totals[0]) / seconds : null });
  });

  return {
    send(sentences) {
      const connection = kept.connection();
      if (!connection || isSending) return;
      isSending = true;
      connection
        .write(sentences.join(''))
        .then(
          () => ((sent += sentences.length), noteMessage()),
          (error: unknown) => publish({ error: LinkError.from(error, 'dropped') }),
        )
        .finally(() => (isSending = false));
    },
    wake() {
      if (clock.now() - (lastMessageAt ?? 0) > DEVICE_FIX_PRIORITY_MS) kept.reopen();
    },
    stop() {
      state = 'off';
      stopChecking();
      stopCounting();
      kept.stop();
    },
  };
}
