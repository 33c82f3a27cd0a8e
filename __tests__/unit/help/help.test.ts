import { readFileSync } from 'node:fs';
import { HELP_TOPICS } from '@/components/help/topics/contents';
import { searchHelp } from '@/components/help/topics/searchHelp';
import { LICENSES_FILE, shippedLicenses } from '../../../dev/tools/shippedLicenses';

const titlesFor = (query) => searchHelp(query).map(({ entry }) => entry.title);

test.each([
  ['stratux', 'ADS-B receiver'],
  ['ADSB', 'ADS-B receiver'],
  ['  ads-b ', 'ADS-B receiver'],
  ['How do I measure the distance between two points?', 'From A to B'],
  ['radio call', 'The position call'],
  ['why is my airplane grey', 'Position lost'],
  ['expired charts', 'When data expires'],
  ['direct-to', 'Direct to'],
  ['certified', 'Not for primary navigation'],
  ['rotation', 'Screen rotation'],
  ['landscape', 'Screen rotation'],
  ['units', 'Units'],
  ['dark mode', 'Night and the dimmer'],
  ['autop', 'Autopilot output'],
])('“%s” finds “%s” first', (query, title) => {
  expect(titlesFor(query)[0]).toBe(title);
});

test('every entry is found by its own title', () => {
  for (const { title } of HELP_TOPICS.flatMap(({ entries }) => entries)) {
    expect(titlesFor(title)).toContain(title);
  }
});

test.each(['zeppelin', '(.*', '%', ''])('“%s” finds nothing', (query) => {
  expect(titlesFor(query)).toEqual([]);
});

test('Help has the license of each library that the app imports (npm run licenses)', () => {
  expect(JSON.parse(readFileSync(LICENSES_FILE, 'utf8'))).toEqual(shippedLicenses());
});
