import type { HelpTopic } from './topic';

export const PLATES: HelpTopic = {
  id: 'plates',
  title: 'Plates',
  summary: 'Approaches, departures and taxi diagrams',
  icon: 'document-text',
  tone: 'accent',
  picture: 'plates',
  entries: [
    {
      title: 'Opening a plate',
      text: 'Plates lists the procedures of the active airport, else the nearest. One tap then swaps between the map and the plate, each as you left it. Tap the plate’s title for the list, and pin those that you will need. A double tap goes between the whole page and a close view.',
      keywords: 'approach sid star procedure alternate minimums',
    },
    {
      title: 'Your position on it',
      text: 'The airplane shows only on the part that is to scale. Outside it you see “Off plate”, with the distance. A page that cannot be placed says “No position on this plate”.',
      keywords: 'georeferenced ownship',
    },
    {
      title: 'Taxiing',
      text: 'On the ground at a field with a diagram, a chip offers it. It opens close in and follows you. The circle around the airplane is the GPS accuracy: trust the signs outside first.',
      keywords: 'airport diagram taxiway',
    },
    {
      title: 'Notes',
      text: 'Notes writes on the page, and the ink stays through updates. If the plate has been amended since, Isogon asks you to check it.',
      keywords: 'draw clearance highlight',
    },
    {
      title: 'On the map',
      text: '“On map” lays the plan view over the chart, with your traffic and TFRs. On a tablet, Split shows the plate beside the map.',
      keywords: 'overlay opacity',
    },
  ],
};

export const AIRPORTS: HelpTopic = {
  id: 'airports',
  title: 'Airports',
  summary: 'Search, Nearest and Airport Info',
  icon: 'airplane',
  tone: 'accent',
  picture: 'airports',
  leadsTo: { page: 'Search', label: 'Open Search' },
  entries: [
    {
      title: 'Search',
      text: 'Type an identifier, name, city, navaid or fix. A state or a kind narrows it: “Portland, Maine”, “SEA VOR”. Tapping a result centers the map on it and makes it the active point, with Undo. A street address needs internet.',
      keywords: 'find waypoint',
    },
    {
      title: 'Coordinates',
      text: 'Search takes 37.62,-122.37 or N37 37.13 W122 22.52, latitude first, and most positions pasted from other programs. SEA270010 is 10 nm out on the 270 radial of SEA.',
      keywords: 'lat lon longitude degrees minutes',
    },
    {
      title: 'Nearest',
      text: 'The 50 closest open airports, with bearing, longest runway, fuel and frequency. Private fields are tagged. Its chips narrow the list, or add heliports and seaplane bases.',
      keywords: 'divert diversion emergency',
    },
    {
      title: 'Which frequency',
      text: 'Where a tower has several, Isogon shows the one for your side of the field, else for first contact or the longest runway, and says whom it is for. Outside a Class B or C field the long-press card adds Approach for your sector. The ATIS may name another.',
      keywords: 'ctaf unicom call',
    },
    {
      title: 'Airport Info',
      text: 'Directory text, runways, frequencies, weather and NOTAMs. Open it from Nearest, Search or a long-press card.',
      keywords: 'chart supplement fuel hours',
    },
  ],
};

export const WEATHER: HelpTopic = {
  id: 'weather',
  title: 'Weather',
  summary: 'Reports, radar, advisories, NOTAMs and TFRs',
  icon: 'partly-sunny',
  tone: 'caution',
  picture: 'weather',
  leadsTo: { page: 'Weather', label: 'Open Weather' },
  entries: [
    {
      title: 'METARs and TAFs',
      text: 'Tap an airport on the map for its METAR, and drag the card up for the TAF. Weather in the Menu adds nearby stations, winds aloft, PIREPs, advisories and the TFR list.',
      keywords: 'forecast',
    },
    {
      title: 'Flight categories',
      text: 'VFR is a ceiling over 3,000 ft with over 5 sm. MVFR goes down to 1,000 ft and 3 sm, and IFR to 500 ft and 1 sm. LIFR is below that. “?” means that the report does not say.',
      keywords: 'colors dots visibility',
    },
    {
      legend: 'radar',
      title: 'Radar',
      text: 'Switch it on in the layer picker. Green is light, yellow moderate, orange and red heavy, magenta and purple extreme. Hatching is unknown, never clear: no radar covers it, or nothing has come.',
      keywords: 'nexrad rain precipitation storm showers dbz',
    },
    {
      title: 'Radar’s age and loop',
      text: 'Its chip turns amber at 10 minutes, and at 30 the picture is no longer drawn. Tap the chip to play a loop. A storm can be 15 minutes older than the chip says, so never pick a way between cells by it.',
      keywords: 'nexrad animation motion delay',
    },
    {
      legend: 'advisory',
      title: 'SIGMETs and AIRMETs',
      text: 'Each is a labeled edge with a band on its inside. Tap it for its heights, times and text. Deep inside one no edge is in view, so check Advisories in Weather, which lists those on the way first.',
      keywords:
        'convective g-airmet center advisory cwa thunderstorm icing turbulence freezing level',
    },
    {
      legend: 'pirep',
      title: 'PIREPs',
      text: 'Switch them on in the layer picker. Peaks are turbulence and a barred cup is icing, above the altitude in hundreds of feet. Red is urgent. The altitude filter in Weather applies to the map too.',
      keywords: 'pilot report wind shear symbol',
    },
    {
      legend: 'stadium',
      title: 'Stadiums',
      text: 'A fine dashed ring is a TFR to 3,000 ft AGL, from an hour before a major event until an hour after. Isogon does not know the times of events.',
      keywords: 'game sporting',
    },
    {
      title: 'Age and source',
      text: 'Reports come by internet or ADS-B and are kept for use offline. Each shows its age and source. After 2 hours it is marked stale, and its category turns gray.',
      keywords: 'old cache',
    },
    {
      title: 'Unknown is not clear',
      text: '“TFRs unknown” means that part of the view has never been fetched. “TFRs may be missing” means that the FAA’s list could not be read. “3 of 7 TFRs received” counts those that ADS-B stations are sending, which never proves that there are no others.',
    },
    {
      title: 'NOTAMs',
      text: 'They are in Airport Info, and counted on each plate, since they can change minimums. Only those filed under a US airport are shown.',
      keywords: 'closed runway',
    },
  ],
};
