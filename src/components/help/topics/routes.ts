import type { HelpTopic } from './topic';

export const ROUTES: HelpTopic = {
  id: 'routes',
  title: 'Routes',
  summary: 'Typing a clearance, and flying its legs',
  icon: 'git-commit',
  tone: 'accent',
  picture: 'routes',
  entries: [
    {
      title: 'Type a route',
      text: 'Type it in Search as it was cleared, such as KBFI SEA V23 PAE KPAE, and tap Fly. A word that cannot be used turns red, with the cause. Two airports alone also list the FAA’s preferred routes.',
      keywords: 'flight plan clearance airway victor dct tec',
    },
    {
      title: 'Departures and arrivals',
      text: 'Type the filed name, as in KSEA SUMMA2 LKV. For a runway’s own fixes, write KSEA/34L. They are drawn straight from fix to fix, with no headings or altitudes, so fly them from the plate.',
      keywords: 'sid star transition',
    },
    {
      title: 'Make one on the map',
      text: 'Long-press its points in turn and tap “Fly this”. To add a point later, tap “Add to route” on its card, or hold a leg and drag it onto the point.',
      keywords: 'rubber band bend waypoint',
    },
    {
      title: 'Legs advance by themselves',
      text: 'They also do when you cut a corner or join half-way. The list button on the strip opens the route: tap a leg to fly it, or Direct to go straight to a point and on from there.',
      keywords: 'sequence activate next skip',
    },
    {
      title: 'Leave it and come back',
      text: 'Going direct to a point off the route pauses the route. Tap “Resume route” on the map to take it up again.',
      keywords: 'divert diversion',
    },
    {
      title: 'Change, reverse or save',
      text: 'On the Route page, Arrange reorders and removes points, and Edit opens the text. Every change has Undo. A saved route is read again against each new database, and says what has changed.',
      keywords: 'delete favorite return',
    },
  ],
  leadsTo: { page: 'Route', label: 'Open Route' },
};
