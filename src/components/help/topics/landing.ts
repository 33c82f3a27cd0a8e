import type { HelpTopic } from './topic';

export const ENGINE_OUT: HelpTopic = {
  id: 'engineOut',
  title: 'Engine out',
  summary: 'The glide ring and the best field',
  icon: 'trending-down',
  tone: 'danger',
  leadsTo: { page: 'Aircraft', label: 'Set up your aircraft' },
  entries: [
    {
      title: 'The best field',
      text: 'Fly the airplane first. Then tap Nearest, which is on every screen in flight, and the large blue button. With 1,000 ft to spare it prefers a longer runway, and lights at night. Otherwise it takes the highest arrival.',
      keywords: 'engine failure emergency forced landing',
    },
    {
      title: 'Your aircraft’s figures',
      text: 'Enter the glide ratio and speed from your handbook under Menu, Aircraft. Until you do, Isogon works out no glide and offers only the nearest field.',
      keywords: 'profile performance cruise fuel burn',
    },
    {
      title: 'Arrival heights',
      text: 'Nearest says how high a straight glide would arrive over each field, after the turn and in the forecast wind, or that a ridge is in the way. It knows nothing of towers or downdrafts.',
      keywords: 'reach glide',
    },
    {
      title: 'The glide ring',
      text: 'Switch it on under Layers. The green line is where a glide would be down to 200 ft over the ground. It needs terrain downloaded, and stops where that ends.',
      keywords: 'range',
    },
  ],
};

export const RUNWAYS: HelpTopic = {
  id: 'runways',
  title: 'Runways',
  summary: 'Closures, centerlines and calls while you taxi',
  icon: 'flag',
  tone: 'caution',
  entries: [
    {
      title: 'A NOTAM on a plate',
      text: 'An amber bar shows what a NOTAM changes on that procedure. Tap it to read it whole. One that Isogon cannot match to a plate is only in the airport’s list, so read that too.',
      keywords: 'minimums fdc',
    },
    {
      title: 'Closed runways',
      text: 'Red crosses mark a runway that a NOTAM closes now. Amber means “may be closed”: it has hours or exceptions that you must read yourself. A closure that starts later is only in the NOTAM list.',
      keywords: 'closure clsd',
    },
    {
      title: 'Extended centerlines',
      text: 'At your destination, each runway has a 5 nm line with its number and pattern side. Green is the one that the wind favors. The tower or other traffic may be using another.',
      keywords: 'final headwind',
    },
    {
      title: 'Runway alerts',
      text: 'Isogon calls each runway as you taxi toward it, and the feet remaining once you line up. It is silent with a poor GPS fix, and at fields whose runways are not surveyed. Go by the signs and your clearance.',
      keywords: 'incursion hold short',
    },
  ],
};
