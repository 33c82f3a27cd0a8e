import type { HelpTopic } from './topic';

export const NAV_LOG: HelpTopic = {
  id: 'navLog',
  title: 'Nav log and route files',
  summary: 'Headings, time, fuel and the profile',
  icon: 'list',
  tone: 'accent',
  leadsTo: { page: 'NavLog', label: 'Open the nav log' },
  entries: [
    {
      title: 'Plan time and fuel',
      text: 'Give your cruise speed and fuel burn in Aircraft. Then open Route, Nav log, and choose an altitude and a departure time. Each leg uses the wind forecast for when you fly it. All is at cruise, so add your own for taxi, climb and an alternate.',
      keywords: 'navlog eta ete reserve heading ground speed e6b',
    },
    {
      title: 'Dashes in the nav log',
      text: 'With no wind forecast for a leg, its heading and ground speed are unknown, and its time and fuel are for still air. The totals say so. Winds are fetched along the route while you are online.',
      keywords: 'winds aloft',
    },
    {
      title: 'Choose an altitude',
      text: 'The totals name the airspace that your altitude enters. Each leg gives its MEA and the highest ground within 2 nm, and says when you are too low. Under the legs, the profile shows your altitude against ground, airspace, TFRs and obstacles over 500 ft.',
      keywords: 'terrain cruise minimum',
    },
    {
      title: 'Open or share a route',
      text: 'At the foot of Route, open a Garmin .fpl or GPX file, or share the route as either, or as text. A file that cannot be read changes nothing.',
      keywords: 'import export foreflight skyvector flight plan',
    },
  ],
};

export const FLIGHTS: HelpTopic = {
  id: 'flights',
  title: 'Recorded flights',
  summary: 'Your track, times and distance',
  icon: 'footsteps',
  tone: 'good',
  leadsTo: { page: 'Flights', label: 'Open Flights' },
  entries: [
    {
      title: 'Each flight records itself',
      text: 'Have Isogon open as you taxi. It records from takeoff until you have been parked for five minutes, also with the screen off. A drive is not kept, and a simulator’s flight is marked. Record flights, in Settings, switches it off.',
      keywords: 'track log logbook',
    },
    {
      title: 'See where you have been',
      text: 'Switch on Breadcrumb under Layers for a green line behind the airplane, from about a minute after takeoff. For an earlier flight, open it in Flights and tap Show on map.',
      keywords: 'trail track',
    },
    {
      title: 'Share or delete a track',
      text: 'Open the flight in Flights. GPX suits logbooks, and KML suits Google Earth. Tracks are in no backup, so share those that you want to keep before you change phones.',
      keywords: 'export privacy',
    },
  ],
};
