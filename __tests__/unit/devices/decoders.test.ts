import fc from 'fast-check';
import {
  altitudeFrame,
  frame,
  heartbeatFrame,
  identityFrame,
  reportFrame,
} from '../../../dev/fakes/links/gdl90Frames';
import { trafficAt } from '../../support/deviceRig';
import { decodeAll, listeningDecoder, raggedPieces } from '../../support/recordings';

const hex = (digits: string) => Buffer.from(digits, 'hex');
const sentence = (body: string) =>
  `$${body}*${[...Buffer.from(body)]
    .reduce((sum, byte) => sum ^ byte)
    .toString(16)
    .padStart(2, '0')}\r\n`;

describe('GDL90', () => {
  // The worked examples of the GDL 90 Data Interface Specification, sections 2.2.4 and 3.5.2.
  const HEARTBEAT = hex('7e008141dbd00802b38b7e');
  const TRAFFIC = hex('7e1400ab45491fef15a889780f09a907b00120014e383235562020200057d67e');
  const OWNSHIP = reportFrame('ownship', trafficAt(45, -90));
  const STRATUX = frame([0xcc, 7]);
  const attitude = (pressure: number[]) =>
    frame([0x4c, 0x45, 1, ...Array(15).fill(0), ...pressure, 0, 0, 0, 0]);

  test('the specification’s examples read as it says', () => {
    const { traffic, counts } = decodeAll([HEARTBEAT, TRAFFIC]);
    expect(counts).toEqual({ good: 2, damaged: 0 });
    expect(traffic).toMatchObject([
      {
        address: 'AB4549',
        lat: expect.closeTo(44.90708, 4),
        lon: expect.closeTo(-122.99488, 4),
        altitudeFt: 5000,
        airborne: true,
        speedKt: 123,
        trackDeg: 45,
        climbFpm: 64,
        emitter: 1,
        callsign: 'N825V',
      },
    ]);
  });

  test('damage is counted and dropped, and the next frame is read', () => {
    const flipped = Buffer.from(TRAFFIC).fill(0x55, 9, 10);
    const falseHeartbeat = frame([0, 0x4c, ...Array(23).fill(1)]);
    const { traffic, counts } = decodeAll([
      flipped,
      TRAFFIC.subarray(0, 20),
      falseHeartbeat,
      Buffer.alloc(100_000, 1),
      TRAFFIC,
    ]);
    expect([traffic.length, counts]).toEqual([1, { good: 1, damaged: 4 }]);
  });

  test('unknown fields are null, not zero', () => {
    const unknowns = {
      altitudeFt: null,
      speedKt: null,
      trackDeg: null,
      climbFpm: null,
      callsign: null,
    };
    expect(
      decodeAll([reportFrame('traffic', trafficAt(-33, 151, unknowns))]).traffic,
    ).toMatchObject([unknowns]);
  });

  test.each([
    ['says nothing', [], 'ellipsoid'],
    ['is an old Stratux', [STRATUX], 'msl'],
    ['is a Stratux that says ellipsoid', [identityFrame('ellipsoid'), STRATUX], 'ellipsoid'],
    ['says sea level', [identityFrame('msl')], 'msl'],
  ])('the altitude of a receiver that %s', (_, frames, altitudeDatum) => {
    expect(decodeAll([...frames, OWNSHIP, altitudeFrame(3400)]).fixes).toMatchObject([
      { altitudeFt: 3400, altitudeDatum },
    ]);
  });

  test('pressure altitude never stands in for a GPS altitude that has stopped coming', () => {
    const seconds = [1, 2, 3, 4, 5].flatMap((second) => [heartbeatFrame(second * 1000), OWNSHIP]);
    const { fixes } = decodeAll([heartbeatFrame(0), OWNSHIP, altitudeFrame(3400), ...seconds]);
    expect(fixes.map(({ altitudeFt }) => altitudeFt)).toEqual([3400, 3400, 3400, null, null, null]);
  });

  test('a position is refused while the heartbeat says that there is no fix', () => {
    expect(decodeAll([heartbeatFrame(0, false), OWNSHIP, altitudeFrame(0)]).fixes).toEqual([]);
  });

  test('a Stratux’s pressure altitude counts only if it has a barometer', () => {
    const { own } = decodeAll([
      STRATUX,
      attitude([0xff, 0xff]),
      OWNSHIP,
      attitude([0x1f, 0x40]),
      OWNSHIP,
    ]);
    expect(own.map(({ pressureAltitudeFt }) => pressureAltitudeFt)).toEqual([null, 3000]);
  });

  test('any report survives escaping and any cutting', () => {
    const byte = fc.oneof(fc.constantFrom(0x7d, 0x7e, 0x5e), fc.nat(255));
    const anyAddress = fc.property(fc.tuple(byte, byte, byte), fc.nat(), (bytes, seed) => {
      const address = Buffer.from(bytes).toString('hex').toUpperCase();
      const { traffic } = decodeAll(
        raggedPieces(reportFrame('traffic', trafficAt(1, 2, { address })), 9, seed),
      );
      expect(traffic).toMatchObject([{ address }]);
    });
    fc.assert(anyAddress, { seed: 7 });
  });
});

describe('NMEA', () => {
  const rmc = (time = '123519', date = '070127', rest = '') =>
    sentence(`GPRMC,${time},A,4807.038,N,01131.000,E,022.4,084.4,${date},003.1,W${rest}`);
  const gga = (time = '123519', rest = '1,08,0.9,545.4,M') =>
    sentence(`GLGGA,${time},4807.038,N,01131.000,E,${rest},46.9,M,,`);
  const timesOf = (lines, now?) =>
    decodeAll(lines, now).fixes.map(({ at }) => new Date(at).toISOString().slice(0, 19));

  test('the sentences of one instant make one fix, from any talker and behind any noise', () => {
    expect(decodeAll([`\xb5b\x01${rmc()}`, gga().trim()]).fixes).toEqual([
      {
        lat: expect.closeTo(48.1173, 5),
        lon: expect.closeTo(11.516667, 5),
        altitudeFt: expect.closeTo(1789.4, 1),
        altitudeDatum: 'msl',
        groundSpeedKt: 22.4,
        trackDeg: 84.4,
        accuracyM: 4.5,
        at: Date.parse('2027-01-07T12:35:19Z'),
      },
    ]);
  });

  test.each([
    ['demo mode', gga('123519', '8,08,0.9,545.4,M')],
    ['dead reckoning', rmc('123519', '070127', ',E')],
    ['61 minutes of latitude', sentence('GPRMC,123519,A,4861.038,N,01131.000,E,0,0,070127,,')],
    ['no hemisphere', sentence('GPRMC,123519,A,4807.038,N,01131.000,,0,0,070127,,')],
    ['no checksum', rmc().replace(/\*../, '')],
    ['a maker’s look-alike', sentence('PGRMC,123519,A,4807.038,N,01131.000,E,0,0,070127,,')],
  ])('%s is no fix', (_, line) => {
    expect(decodeAll([line]).fixes).toEqual([]);
  });

  test('an altitude in feet is read as feet, and is forgotten after 3 s', () => {
    const { fixes } = decodeAll([gga('123519', '1,08,0.9,2500,F'), rmc('123521'), rmc('123522')]);
    expect(fixes.map(({ altitudeFt }) => altitudeFt)).toEqual([2500, 2500, null]);
  });

  test('the date runs on through midnight, and is put right after a week rollover', () => {
    expect(timesOf([rmc('235959', '311226'), gga('000000')])).toEqual([
      '2026-12-31T23:59:59',
      '2027-01-01T00:00:00',
    ]);
    expect(timesOf([rmc('000231', '220899')], '2019-04-07T00:00:00Z')).toEqual([
      '2019-04-07T00:02:31',
    ]);
  });

  test('satellites of several systems and signals are each listed once', () => {
    const { skies } = decodeAll(
      [
        'GNGSA,A,3,07,,,,,,,,,,,,1.0,0.6,0.8,3',
        'GPGSV,1,1,02,07,40,083,46,46,00,000,30,1',
        'GAGSV,1,1,01,07,11,134,,7',
        'GAGSV,1,1,01,07,11,134,35,2',
        'GLGSV,2,2,05,70,10,100,20',
      ].map(sentence),
    );
    expect(skies.at(-1)).toEqual([
      {
        constellation: 'GPS',
        number: 7,
        place: { elevationDeg: 40, azimuthDeg: 83 },
        signalDbHz: 46,
        usedInFix: false,
      },
      { constellation: 'SBAS', number: 46, place: null, signalDbHz: 30, usedInFix: false },
      {
        constellation: 'Galileo',
        number: 7,
        place: { elevationDeg: 11, azimuthDeg: 134 },
        signalDbHz: 35,
        usedInFix: true,
      },
    ]);
  });
});

describe('simulators', () => {
  // The examples of ForeFlight's description of the protocol.
  const LINES = [
    'XGPSMy Sim,-80.11,34.55,1200.1,359.05,55.6',
    'XTRAFFICMy Sim,168,33.85397339,-118.32486725,3749.9,-213.0,1,68.2,126.0,KS6',
    'XATTMy Sim,180.2,0.1,0.2',
  ];
  const EXPECTED = {
    fixes: [
      {
        lat: 34.55,
        lon: -80.11,
        altitudeFt: expect.closeTo(3937.3, 1),
        trackDeg: 359.05,
        groundSpeedKt: expect.closeTo(108.08, 1),
      },
    ],
    traffic: [
      {
        address: '168',
        lat: 33.85397339,
        altitudeFt: 3749.9,
        climbFpm: -213,
        airborne: true,
        speedKt: 126,
        callsign: 'KS6',
      },
    ],
  };

  test('a datagram needs no line ending', () => {
    const { decoder, heard } = listeningDecoder();
    for (const line of LINES.slice(0, 2)) decoder.pushDatagram(Buffer.from(line));
    expect(heard).toMatchObject(EXPECTED);
  });

  test.each(['\n', '\r\n', '\0', ''])(
    'a stream joined by %j reads the same a byte at a time',
    (joint) => {
      const heard = decodeAll(raggedPieces(Buffer.from(`\uFEFF${LINES.join(joint)}`), 1));
      expect(heard).toMatchObject({ ...EXPECTED, counts: { good: 3, damaged: 0 } });
    },
  );

  test('a line with a field missing or out of range is damage', () => {
    const { fixes, counts } = decodeAll([
      `${LINES[2]}\nXGPS1,-80.11,34.55,,0,5\nXGPS1,34.55,-122.3,10,0,5\n`,
    ]);
    expect([fixes, counts]).toEqual([[], { good: 1, damaged: 2 }]);
  });
});
