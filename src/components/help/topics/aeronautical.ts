import type { HelpTopic } from './topic';

export const AERONAUTICAL: HelpTopic = {
  id: 'aeronautical',
  title: 'Aeronautical layer',
  summary: 'The map that needs only the database',
  icon: 'globe',
  tone: 'accent',
  entries: [
    {
      title: 'Where it shows',
      text: 'Choose Aeronautical under Layers. It also fills in wherever no chart is installed, and names the airports on a chart that is too small to read. Its labels stay upright, and more appear as you zoom in.',
      keywords: 'vector blank track up',
    },
    {
      legend: 'fields',
      title: 'Airport symbols',
      text: 'Blue has a tower and magenta has none. A solid disc is paved, a ring is not, and ticks mean fuel. R is private, H a heliport, G gliders, U ultralights and B balloons. An anchor is for seaplanes, a double ring is military and a cross is closed. The bar in a disc is not the runway’s direction: zoom in for the runways.',
      keywords: 'legend field',
    },
    {
      legend: 'heights',
      title: 'Airspace heights',
      text: 'Ceiling over floor, in hundreds of feet above sea level. A dashed box is a Class D ceiling. A minus means up to but not including, and a plus means from above. Hatched edges are special-use airspace. Where no figure fits, long-press.',
      keywords: 'legend shelf',
    },
    {
      legend: 'navaid',
      title: 'Navaids and airways',
      text: 'Navaids appear as you zoom in. Switch on Airways under Layers for the low airways and their fixes: Victor airways in gray, T routes in blue.',
      keywords: 'legend vor ndb intersection',
    },
    {
      title: 'What it leaves out',
      text: 'The Aeronautical layer has no towns, roads, small lakes or elevation figures, and its lakes and rivers can be a mile out. Download terrain for shaded hills, and use the sectional for pilotage.',
    },
  ],
};
