import type { HelpTopic } from './topic';

export const BRIEFING: HelpTopic = {
  id: 'briefing',
  title: 'The briefing',
  summary: 'One page for the whole trip',
  icon: 'reader',
  tone: 'caution',
  leadsTo: { page: 'Briefing', label: 'Open Briefing' },
  entries: [
    {
      title: 'Briefing a trip',
      text: 'Set a route or an active point, then choose Briefing in the Menu. Give it your altitude and departure time. Each place is judged for half an hour either side of when you pass. Local time is your phone’s.',
      keywords: 'preflight plan tomorrow zulu',
    },
    {
      title: 'What needs attention',
      text: 'The briefing starts with the TFRs and advisories that you cross, closures, low weather and a crosswind of 12 kt or more, the worst first. Tap one to see it. What could not be checked is under “Unknown or stale”. An empty list does not mean that a flight is safe.',
      keywords: 'go no-go hazards',
    },
    {
      title: 'Stations along the way',
      text: 'The briefing shows the worst station of each stretch, with its forecast for when you pass. “At times” is a TEMPO or PROB group. “Observed” is the METAR, which counts for two hours.',
      keywords: 'TAF en route strip',
    },
    {
      title: 'Alternates and density altitude',
      text: 'The briefing ends with both airports and the nearest better fields within 60 nm. Tap one for its reports or its NOTAMs. Density altitude is for now, not for your time. Alternate minimums are not checked.',
      keywords: 'divert crosswind',
    },
    {
      title: 'A briefing offline',
      text: 'Open the briefing once with internet, and it is kept. After two hours it is marked stale, so look again before you leave. It is not an official briefing.',
    },
  ],
};
