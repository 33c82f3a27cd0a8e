import { CLEAR, UNKNOWN } from '@/constants/radar';
import { apdu, uplinkOf } from '../../../dev/fakes/links/fisbFrames';
import { radarApdu } from '../../../dev/fakes/links/radarFrames';
import { manualClock } from '../../support/fakePorts';
import { radarRig } from '../../support/radarRig';
import { decodeAll } from '../../support/recordings';

const NATIONAL = { north: 47 + 2 / 3, west: -124 };
const REGIONAL = { north: 47.6, west: -122.4 };
const IN_BOTH = { lat: 47.57, lon: -122 };
const IN_NATIONAL = { lat: 47.45, lon: -122 };
const IN_NEITHER = { lat: 47.75, lon: -122 };

let rig;
beforeEach(() => {
  rig = radarRig({ clock: manualClock('2027-01-08T00:04:00Z') });
  rig.network.set({ online: false });
});

function send(product, corner, level: number | null, minutesAgo: number) {
  const levels = level === null ? null : new Uint8Array(128).fill(level);
  rig.hear(uplinkOf(radarApdu(product, corner, levels, rig.clock.now() - minutesAgo * 60_000)));
}
const levels = () => [IN_BOTH, IN_NATIONAL, IN_NEITHER].map(rig.levelAt);

test('regional lies over national, even where it is clear, and what has not come is unknown', async () => {
  send('regional', REGIONAL, null, 3);
  send('national', NATIONAL, 5, 12);
  await rig.look(IN_BOTH);
  expect(levels()).toEqual([CLEAR, 5, UNKNOWN]);
  expect(rig.standing()).toMatchObject({ words: '3–12 min', isCurrent: false, advice: null });
  await rig.look(IN_BOTH, 13);
  expect(rig.standing()).toMatchObject({ words: '3 min', isCurrent: true });
});

test('an old regional block does not hide a storm in a newer national one', async () => {
  send('regional', REGIONAL, null, 9);
  send('national', NATIONAL, 6, 2);
  await rig.look(IN_BOTH);
  expect(rig.levelAt(IN_BOTH)).toBe(CLEAR);
  await rig.wait(1.5);
  expect(rig.levelAt(IN_BOTH)).toBe(6);
});

test('where the national product has no data, a regional block shows its echoes but never clear sky', async () => {
  send('regional', REGIONAL, 0, 3);
  await rig.look(IN_BOTH);
  expect(levels()).toEqual([UNKNOWN, UNKNOWN, UNKNOWN]);
  send('national', NATIONAL, 0, 1);
  await rig.look(IN_BOTH);
  expect(levels()).toEqual([UNKNOWN, UNKNOWN, UNKNOWN]);
  send('regional', REGIONAL, 3, 1);
  await rig.look(IN_BOTH);
  expect(levels()).toEqual([3, UNKNOWN, UNKNOWN]);
});

test('the age counts from the observation however often a block is repeated, across 0000Z', async () => {
  await rig.look(IN_BOTH);
  const seen = [];
  for (let age = 8; age <= 29; age++) {
    send('regional', REGIONAL, 4, age);
    await rig.wait(1);
    seen[age + 1] = [rig.standing().words, rig.standing().isCurrent, rig.levelAt(IN_BOTH)];
  }
  expect([seen[9], seen[10], seen[29], seen[30]]).toEqual([
    ['9 min', true, 4],
    ['10 min', false, 4],
    ['29 min', false, 4],
    ['too old', false, UNKNOWN],
  ]);
});

test('a late block from a second station does not replace a newer one', async () => {
  send('regional', REGIONAL, 5, 2);
  send('regional', REGIONAL, null, 7);
  await rig.look(IN_BOTH);
  expect(rig.levelAt(IN_BOTH)).toBe(5);
});

test('a block dated ahead of the phone’s clock is not drawn', async () => {
  send('regional', REGIONAL, null, -40);
  await rig.look(IN_BOTH);
  expect(rig.levelAt(IN_BOTH)).toBe(UNKNOWN);
  expect(rig.standing()).toMatchObject({ words: 'misdated', isCurrent: false });
});

test('the loop plays what was heard in order, with each picture’s own age, and ends on the newest', async () => {
  [12, 7, 2].forEach((age, index) => send('regional', REGIONAL, 2 + index, age));
  await rig.look(IN_BOTH);
  rig.radar.setLooping(true);
  const played = Array.from({ length: 6 }, () => {
    const frame = `${rig.levelAt(IN_BOTH)} at ${rig.standing().words}`;
    rig.clock.advance(600);
    return frame;
  });
  const [first, second, newest] = ['2 at 12 min', '3 at 7 min', '4 at 2 min'];
  expect(played).toEqual([first, second, newest, newest, newest, first]);
  rig.radar.setLooping(false);
  expect(rig.levelAt(IN_BOTH)).toBe(4);
});

const blocksOf = (payload: number[]) => decodeAll([uplinkOf(apdu(63, payload))]).radar;

test('a block whose runs do not add up, or whose list is cut short, is dropped', () => {
  expect(blocksOf([0x84, 0xa5, 0x70, 0xf8, 0xf8, 0xf8, 0xf8])).toHaveLength(1);
  expect(blocksOf([0x84, 0xa5, 0x70, 0xf8, 0xf8, 0xf8])).toEqual([]);
  expect(blocksOf([0x84, 0xa5, 0x70, 0xf8, 0xf8, 0xf8, 0xf8, 0x00])).toEqual([]);
  expect(blocksOf([0x04, 0xa5, 0x70, 0xf2, 0xff])).toEqual([]);
});

test('from 60° north blocks are twice as wide', () => {
  // Block 412,912 is number 262 of ring 917, and its list marks the next one too.
  expect(blocksOf([0x06, 0x4c, 0xf0, 0x10]).map(({ bounds }) => bounds)).toMatchObject([
    { north: 61.2, west: -150.4, east: -148.8 },
    { north: 61.2, west: -148.8, east: -147.2 },
  ]);
});

test('blocks on both sides of 180° are drawn together', async () => {
  send('regional', { north: 52, west: 179.2 }, 3, 1);
  send('regional', { north: 52, west: -180 }, 4, 1);
  await rig.look({ lat: 51.97, lon: 179.95 });
  expect([179.8, -179.8].map((lon) => rig.levelAt({ lat: 51.97, lon }))).toEqual([3, 4]);
});
