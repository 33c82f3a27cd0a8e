import type { HelpTopic } from './topic';

export const MAP: HelpTopic = {
  id: 'map',
  title: 'The map',
  summary: 'Its buttons and symbols',
  icon: 'map',
  tone: 'accent',
  picture: 'map',
  leadsTo: { page: 'Settings', label: 'Open Settings' },
  entries: [
    {
      title: 'Following',
      text: 'Center keeps the airplane in view until you pan. Pinch or double-tap to zoom. NU and TU switch between North Up and Track Up. Below 3 kt the map stays North Up.',
      keywords: 'rotate orientation recenter heading',
    },
    {
      title: 'The data strip',
      text: 'Ground speed, magnetic track and GPS altitude above sea level. Track is not heading, and GPS altitude is not your altimeter. A dash means unknown.',
    },
    {
      title: 'Chips',
      text: 'The row under the strip says how old things are, the gravest first. Those that do not fit wait behind “…”, which turns amber or red if one of them is a warning.',
      keywords: 'badge status stale',
    },
    {
      title: 'Layers',
      text: 'The layers button chooses the chart and switches what is drawn over it.',
      keywords: 'sectional tac ifr wac topo',
    },
    {
      title: 'Night and the dimmer',
      text: 'Under the layers button, Night shows charts and plates as light print on dark. The dimmer makes the whole screen darker still.',
      keywords: 'dark mode brightness theme',
    },
    {
      title: 'Screen rotation',
      text: 'Every screen turns with the phone. To keep turbulence from turning it, lock it to portrait or landscape in Settings.',
      keywords: 'landscape portrait sideways orientation lock',
    },
    {
      title: 'Units',
      text: 'Settings chooses nautical miles and knots, or statute miles and mph. Heights are always in feet.',
      keywords: 'nm sm kt',
    },
    {
      legend: 'ownship',
      title: 'Your airplane',
      text: 'It points along your track. The line ahead has a tick for each minute. It is a dot when the track is unknown. The bold ring only helps you find it, and is no distance.',
      keywords: 'ownship symbol legend',
    },
    {
      legend: 'lastKnown',
      title: 'Position lost',
      text: 'After 5 seconds with no fix the airplane turns gray, and shows where you last were and how long ago.',
      keywords: 'gps grey frozen symbol',
    },
    {
      legend: 'placed',
      title: 'Placed position',
      text: 'A position that you set with “Track from here”. It does not move.',
      keywords: 'manual crosshair symbol',
    },
    {
      legend: 'course',
      title: 'Course',
      text: 'The magenta line runs to the active point from where you set it.',
      keywords: 'symbol',
    },
    {
      legend: 'rings',
      title: 'Range rings',
      text: 'Two distances around you, which follow the zoom. Switch them off under Layers.',
      keywords: 'circles symbol',
    },
    {
      legend: 'traffic',
      title: 'Traffic',
      text: '“+03↑” is 300 ft above you and climbing; in parentheses it is approximate. A threat turns amber, then red. A target fades when it is late, and goes after 30 seconds.',
      keywords: 'ads-b adsb aircraft symbol',
    },
    {
      legend: 'tfr',
      title: 'TFR',
      text: 'Red is active. Amber dashes are upcoming. Tap one for its altitudes, hours and text.',
      keywords: 'restriction symbol',
    },
    {
      legend: 'obstacle',
      title: 'Obstacle',
      text: 'Its top in feet MSL, over its height above ground in parentheses.',
      keywords: 'tower symbol',
    },
  ],
};

export const MEASURING: HelpTopic = {
  id: 'measuring',
  title: 'Measuring and drawing',
  summary: 'Radio calls, distances and direct-to',
  icon: 'analytics',
  tone: 'accent',
  picture: 'measuring',
  entries: [
    {
      title: 'The position call',
      text: 'Long-press on or near an airport. The card gives the words to say and the frequency. The compass word is where you are from the field, and the miles are always nautical. The altitude is from GPS, so check your altimeter.',
      keywords: 'radio report ctaf tower',
    },
    {
      title: 'To and from',
      text: '“To” is the magnetic bearing from you to the point. “From” is its reciprocal. Neither is a VOR radial: long-press a VOR, and its radial is shown separately.',
      keywords: 'distance dme variation',
    },
    {
      title: 'Not the point you meant?',
      text: 'Drag the card up to choose another airport, a navaid, a fix or the exact point. Field elevation, pattern altitude and right traffic are there too.',
      keywords: 'snap wrong tpa',
    },
    {
      title: 'From A to B',
      text: 'With the card open, long-press a second point. Drag either end, or long-press again to add legs. This needs no GPS, and works on a plate’s plan view too.',
      keywords: 'measure distance ruler between two route time',
    },
    {
      title: 'Direct to',
      text: '“Set as Active” draws the course and puts it in the data strip. Fly toward the needle: each dot is 1 nm. Tap that row, then “Restart course”, to go direct from where you are now.',
      keywords: 'active point destination cdi navigate',
    },
    {
      title: 'Track from here',
      text: 'This places your position on the pressed point, for planning or when GPS fails. Center, bearings and Nearest then measure from it. Tap the amber chip to go back to GPS.',
      keywords: 'manual placed',
    },
    {
      title: 'Drawing',
      text: 'Tap the pencil. One finger draws, and two still pan and zoom. Ink stays on its ground, for each kind of chart, until you clear it. Undo takes back a stroke or a Clear.',
      keywords: 'notes pen highlighter erase scribble',
    },
  ],
};

export const TERRAIN: HelpTopic = {
  id: 'terrain',
  title: 'Terrain and obstacles',
  summary: 'What is marked, and what is not',
  icon: 'triangle',
  tone: 'caution',
  picture: 'terrain',
  entries: [
    {
      title: 'Terrain warning',
      text: 'Switch it on under Layers. Red ground is above you or within 100 ft below. Amber is within 1,000 ft. Hatching means no data, not clear ground. The colors are off on the ground, and without a GPS altitude.',
      keywords: 'mountain elevation colors',
    },
    {
      title: 'Ground along the way',
      text: 'With terrain downloaded, the data strip shows your height above ground. Drag a long-press card up for the ground’s profile and its highest point.',
      keywords: 'agl elevation',
    },
    {
      title: 'Which obstacles are marked',
      text: 'Only those over 500 ft AGL whose top is within 200 ft of your GPS altitude. Shorter towers are never marked, and none is without a fix. A double tower is a group, marked at its highest. The chart itself prints more.',
      keywords: 'antenna missing disappear',
    },
    {
      title: 'The obstacle caution',
      text: 'Isogon calls out a tower over 500 ft AGL within 1 nm of your next minute of track, unless you are more than 200 ft over its top. The map shows that one on an amber disc.',
      keywords: 'alert ahead',
    },
  ],
};
