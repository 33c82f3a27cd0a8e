import type { HelpTopic } from './topic';

export const SETUP: HelpTopic = {
  id: 'setup',
  title: 'Setting up',
  summary: 'What to download before you fly',
  icon: 'cloud-download',
  tone: 'good',
  picture: 'setup',
  leadsTo: { page: 'Downloads', label: 'Open Downloads' },
  entries: [
    {
      title: 'Get the database and a chart',
      text: 'You need the aviation database and at least one chart. In Downloads, “Everything for this area” adds the charts, plates and terrain within 25 nm. After that, Isogon flies with no internet.',
      keywords: 'install first start offline',
    },
    {
      title: 'Add more at any time',
      text: 'Search Downloads by name, or tap a sheet on its map. Where the moving map is blank, it names the chart that you lack and offers it.',
      keywords: 'missing empty coverage region',
    },
    {
      title: 'Allow precise location',
      text: 'Without it the phone gives no position, and a banner leads to the system’s settings. Approximate location is not enough. A tablet with no GPS needs an external one.',
      keywords: 'permission denied ownship',
    },
    {
      title: 'Check before you leave',
      text: 'Set your route or destination while you have internet, so that weather and TFRs are fetched along the way. “Ready to fly?” in Downloads then lists anything missing, damaged or out of date, and any TFR on the way.',
      keywords: 'preflight',
    },
  ],
};

export const UPDATES: HelpTopic = {
  id: 'updates',
  title: 'Updates',
  summary: 'Cycles, and the red badge',
  icon: 'sync',
  tone: 'good',
  picture: 'updates',
  leadsTo: { page: 'Downloads', label: 'Open Downloads' },
  entries: [
    {
      title: 'When data expires',
      text: 'The database and plates last 28 days, and charts 56. Cycles turn at 0901Z. Outdated charts can misplace the aircraft, so they carry a red badge. Isogon never deletes one by itself.',
      keywords: 'stale expired old current airac',
    },
    {
      title: 'Update everything',
      text: 'Tap the red badge, or Menu, Downloads, Update all. The old edition stays in use until the new one is whole, and a broken download goes on from where it stopped. Keep Isogon open meanwhile.',
      keywords: 'resume failed retry',
    },
    {
      title: 'Repair a damaged package',
      text: 'A package that cannot be read is marked Damaged in Downloads. Repair fetches it again, and what is sound stays in use meanwhile.',
      keywords: 'corrupt unreadable',
    },
    {
      title: 'App first, then database',
      text: 'A chart update waits until the app and the database are current. Isogon offers to queue the database ahead of it.',
      keywords: 'blocked order',
    },
    {
      title: 'The night before',
      text: 'Download the next cycle as soon as it is offered. It waits beside the current one and takes over at 0901Z, with no internet.',
      keywords: 'early future',
    },
    {
      title: 'Not enough storage',
      text: 'A download needs 1.2 times its size free. Delete what you no longer fly in Downloads.',
      keywords: 'space full',
    },
  ],
};

export const DEVICES: HelpTopic = {
  id: 'devices',
  title: 'Devices',
  summary: 'ADS-B, GPS, autopilot and simulator',
  icon: 'radio',
  tone: 'good',
  picture: 'devices',
  leadsTo: { page: 'Devices', label: 'Open Devices' },
  entries: [
    {
      title: 'ADS-B receiver',
      text: 'For a Stratux or another GDL90 receiver, join its Wi-Fi and switch it on in Devices. It gives traffic, weather and a position. On an iPhone or iPad, allow Local Network for Isogon.',
      keywords: 'adsb wifi connect fisb',
    },
    {
      title: 'Stratus',
      text: 'A Stratus 3 is silent until it is in open mode. Join its Wi-Fi, switch the receiver on in Devices, and tap Open mode.',
      keywords: 'appareo',
    },
    {
      title: 'Your own airplane as traffic',
      text: 'A receiver with no address set reports your own ADS-B Out. Tap that target, then This is me. Forget, on the receiver’s card in Devices, takes it back.',
      keywords: 'ghost shadow echo ownship transponder',
    },
    {
      title: 'External GPS',
      text: 'Switch it on in Devices and choose the unit. On an iPhone or iPad, a Garmin GLO, Dual or Bad Elf needs only pairing in the system’s settings, and then shows as internal.',
      keywords: 'bluetooth nmea connect',
    },
    {
      title: 'Which position is used',
      text: 'An external GPS with a fix comes first, then an ADS-B receiver’s, then the simulator, then the phone’s own. GPS Status names the source. A device that is silent for 5 seconds is lost, and a banner says so.',
      keywords: 'priority satellites accuracy',
    },
    {
      title: 'Autopilot output',
      text: 'It is off at each launch. It asks before it steers to a new active point, once for a whole route, and holds the old one until you tap Steer. It never uses a placed or simulated position, and in flight it goes on with the screen off.',
      keywords: 'nmea',
    },
    {
      title: 'Flight simulator',
      text: 'Join the simulator’s Wi-Fi and switch on its output for mapping apps. It is off at each launch. While it gives the position, every screen says SIMULATED.',
      keywords: 'x-plane xplane flightgear',
    },
  ],
};
