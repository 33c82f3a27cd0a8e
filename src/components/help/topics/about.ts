import { NOTICE_TEXT, NOTICE_TITLE } from '@/constants/notice';
import type { HelpTopic } from './topic';

export const LIMITS: HelpTopic = {
  id: 'limits',
  title: 'Limits',
  summary: 'What Isogon cannot do for you',
  icon: 'warning',
  tone: 'danger',
  entries: [
    { title: NOTICE_TITLE, text: NOTICE_TEXT, keywords: 'certification notice legal disclaimer' },
    {
      title: 'Not a briefing',
      text: 'Radar is always minutes old, and there is no center NOTAM. Internet radar, SIGMETs and AIRMETs cover only the lower 48. Some TFRs cannot be drawn. Get an official briefing before you fly.',
      keywords: 'weather',
    },
    {
      title: 'Not collision or terrain avoidance',
      text: 'ADS-B does not show every aircraft. Terrain data can miss a sharp peak, and wires and most towers are not marked. No alert is a promise of a clear way.',
      keywords: 'traffic audio',
    },
    {
      title: 'With the screen off',
      text: 'Isogon keeps the screen on. Once you taxi you can lock the phone or change apps: position, devices, spoken alerts and autopilot output go on. That ends 5 minutes after you park, or after a 15-minute hold before takeoff, until you open Isogon again. Settings can switch it off. Phones overheat and run flat, so carry a backup.',
      keywords: 'background battery locked sleep',
    },
    {
      title: 'Coverage',
      text: 'Charts and plates are the FAA’s. Canada Topo is not an aeronautical chart. The FAA ended WACs in 2015, so that layer holds only the Caribbean charts. Foreign airports come from a volunteer list.',
      keywords: 'mexico international',
    },
    {
      title: 'No filing',
      text: 'Isogon does not file, open or close flight plans. A route stays on your phone, and ATC knows nothing of it.',
      keywords: 'route',
    },
  ],
};

export const PRIVACY: HelpTopic = {
  id: 'privacy',
  title: 'What leaves the phone',
  summary: 'No account, no ads, no analytics',
  icon: 'lock-closed',
  tone: 'neutral',
  entries: [
    {
      title: 'To Isogon’s server',
      text: 'Requests for the packages that you download, and for weather, radar, NOTAMs and TFRs by large areas. An address goes too, when you search for one. The phone also checks that the server can be reached.',
      keywords: 'privacy data internet',
    },
    {
      title: 'What that reveals',
      text: 'Your position is never sent. The areas show only which square, about 120 by 90 nm, you are in, are going to or look at. The server sees your internet address, as any does. It keeps no log of requests.',
      keywords: 'privacy tracking location',
    },
    {
      title: 'To your autopilot',
      text: 'While autopilot output is on, your position and steering go to the device that you chose.',
      keywords: 'privacy',
    },
    {
      title: 'What stays',
      text: 'Settings, drawings, notes, recent searches, routes and the list of your flights are kept on the phone, and in an iPhone’s own backup. A flight’s track is in no backup, and leaves only when you share it.',
      keywords: 'privacy icloud',
    },
  ],
};

export const CREDITS: HelpTopic = {
  id: 'credits',
  title: 'Data credits',
  summary: 'Who makes the charts and data',
  icon: 'ribbon',
  tone: 'neutral',
  entries: [
    {
      title: 'Federal Aviation Administration',
      text: 'Charts, plates, airports, navaids, obstacles, NOTAMs and TFRs. The FAA does not endorse Isogon.',
    },
    {
      title: 'NOAA',
      text: 'Weather and radar from the National Weather Service. The World Magnetic Model 2025, made with the British Geological Survey.',
    },
    {
      title: 'Terrain',
      text: 'Produced using Copernicus WorldDEM-90 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved. The organisations in charge of the Copernicus programme by law or by delegation do not incur any liability for any use of the Copernicus WorldDEM-90.',
    },
    {
      title: 'Natural Resources Canada',
      text: 'Canada Topo contains information licensed under the Open Government Licence – Canada.',
    },
    {
      title: 'Other public data',
      text: 'Foreign airports from OurAirports. Addresses and state lines from the US Census Bureau. Coasts, lakes and river beds © OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright). Rivers and borders from Natural Earth. The EGM96 geoid from NASA and NGA.',
    },
  ],
};

export const LICENSES: HelpTopic = {
  id: 'licenses',
  title: 'Licenses',
  summary: 'Isogon, its libraries and its fonts',
  icon: 'code-slash',
  tone: 'neutral',
  entries: [
    {
      title: 'Free software',
      text: 'Isogon is under the MIT license, and comes with no warranty. It is built on open-source libraries and fonts, each under its own.',
      keywords: 'licences licenses copyright acknowledgements',
    },
  ],
};
