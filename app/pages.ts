/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's way to load a screen late */
import type { ComponentType } from 'react';
import type { Pages } from '@/models/routes';

/** Each page's code is run when it is first opened, and not at launch. */
export const PAGES: Record<keyof Pages, () => ComponentType> = {
  Search: () => require('@/components/airports/SearchPage').SearchPage,
  Route: () => require('@/components/route/RoutePage').RoutePage,
  NavLog: () => require('@/components/navLog/NavLogPage').NavLogPage,
  Nearest: () => require('@/components/airports/NearestPage').NearestPage,
  AirportInfo: () => require('@/components/airports/AirportInfoPage').AirportInfoPage,
  Briefing: () => require('@/components/briefing/BriefingPage').BriefingPage,
  Weather: () => require('@/components/weather/WeatherPage').WeatherPage,
  Downloads: () => require('@/components/downloads/DownloadsPage').DownloadsPage,
  Coverage: () => require('@/components/downloads/CoveragePage').CoveragePage,
  Devices: () => require('@/components/devices/DevicesPage').DevicesPage,
  GpsStatus: () => require('@/components/devices/GpsStatusPage').GpsStatusPage,
  Flights: () => require('@/components/flights/FlightsPage').FlightsPage,
  FlightTrack: () => require('@/components/flights/FlightPage').FlightPage,
  Aircraft: () => require('@/components/aircraft/AircraftPage').AircraftPage,
  Settings: () => require('@/components/settings/SettingsPage').SettingsPage,
  Alerts: () => require('@/components/alerts/AlertsPage').AlertsPage,
  Help: () => require('@/components/help/HelpPage').HelpPage,
  HelpTopic: () => require('@/components/help/HelpTopicPage').HelpTopicPage,
};
