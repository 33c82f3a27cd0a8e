import type { DeviceLink, LinkError, LinkListener, Transport } from '@/models/devices';
import type { Traffic } from '@/models/traffic';
import { createActivePointService } from '@/services/activePoint/activePointService';
import { createAircraftService } from '@/services/aircraft/aircraftService';
import { createAutopilotService } from '@/services/autopilot/autopilotService';
import { createDeviceService } from '@/services/devices/deviceService';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createToastService } from '@/services/toasts/toastService';
import { createTrafficService } from '@/services/traffic/trafficService';
import type { WeatherIntake } from '@/services/weather/weatherService';
import { fakeHandset, manualClock, memoryKeyValues, settle } from './fakePorts';

/** A link whose far end the test plays. */
export function puppetLink(transport: Transport) {
  const link = {
    transport,
    attempts: 0,
    refusal: null as LinkError | null,
    listener: null as LinkListener | null,
    written: [] as string[],
    async open(_: string, listener: LinkListener) {
      link.attempts++;
      if (link.refusal) throw link.refusal;
      link.listener = listener;
      return {
        write: async (text: string) => void link.written.push(text),
        close: () => void (link.listener === listener && (link.listener = null)),
      };
    },
    say(...pieces: (Uint8Array | string)[]) {
      for (const piece of pieces)
        link.listener?.onBytes(typeof piece === 'string' ? Buffer.from(piece) : piece);
    },
  };
  return link;
}

interface RigOptions {
  clock?: ReturnType<typeof manualClock>;
  keyValues?: ReturnType<typeof memoryKeyValues>;
  links?: DeviceLink[];
  weather?: WeatherIntake;
}

/** The real services from the links up to traffic and the autopilot, on a clock that the test turns. */
export function deviceRig({
  clock = manualClock(),
  keyValues = memoryKeyValues(),
  links,
  ...given
}: RigOptions = {}) {
  const [udp, tcp, ble] = [puppetLink('udp'), puppetLink('tcp'), puppetLink('ble')];
  const heard = { reports: [], notams: [], cancelled: [] };
  const handset = fakeHandset();
  const ports = { clock, keyValues, handset, links: links ?? [udp, tcp, ble] };
  const weather = given.weather ?? {
    receiveReport: (report) => heard.reports.push(report),
    receiveNotam: (notam) => heard.notams.push(notam),
    cancelNotam: (id) => heard.cancelled.push(id),
  };
  const ownship = createOwnshipService(ports);
  const toasts = createToastService(ports);
  const activePoint = createActivePointService({ ...ports, ownship, toasts });
  const aircraft = createAircraftService(ports);
  const traffic = createTrafficService({ ...ports, aircraft, ownship });
  const radar = { receiveBlock() {} };
  const devices = createDeviceService({ ...ports, ownship, radar, traffic, weather });
  const autopilot = createAutopilotService({ ...ports, activePoint, devices, ownship });

  /** Lets time pass in quarter seconds, and calls `eachSecond` as each whole one begins. */
  async function pass(seconds: number, eachSecond = () => {}) {
    for (let quarter = 0; quarter < seconds * 4; quarter++) {
      await settle();
      if (quarter % 4 === 0) eachSecond();
      clock.advance(250);
    }
    await settle();
  }

  return {
    ...ports,
    udp,
    tcp,
    ble,
    heard,
    ownship,
    toasts,
    activePoint,
    aircraft,
    traffic,
    devices,
    autopilot,
    pass,
  };
}

export const trafficAt = (lat: number, lon: number, rest = {}) =>
  ({
    address: 'A00001',
    source: 'adsb',
    callsign: 'N1',
    lat,
    lon,
    altitudeFt: 3000,
    trackDeg: 0,
    speedKt: 100,
    climbFpm: 0,
    airborne: true,
    emitter: 1,
    receivedAt: 0,
    ...rest,
  }) as Traffic;
