import type { ComponentType } from 'react';
import { AircraftPage } from '@/components/aircraft/AircraftPage';
import { AirportInfoPage } from '@/components/airports/AirportInfoPage';
import { NearestPage } from '@/components/airports/NearestPage';
import { SearchPage } from '@/components/airports/SearchPage';
import { AlertsPage } from '@/components/alerts/AlertsPage';
import { BriefingPage } from '@/components/briefing/BriefingPage';
import { DevicesPage } from '@/components/devices/DevicesPage';
import { GpsStatusPage } from '@/components/devices/GpsStatusPage';
import { CoveragePage } from '@/components/downloads/CoveragePage';
import { DownloadsPage } from '@/components/downloads/DownloadsPage';
import { FlightPage } from '@/components/flights/FlightPage';
import { FlightsPage } from '@/components/flights/FlightsPage';
import { HelpPage } from '@/components/help/HelpPage';
import { HelpTopicPage } from '@/components/help/HelpTopicPage';
import { NavLogPage } from '@/components/navLog/NavLogPage';
import { RoutePage } from '@/components/route/RoutePage';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { WeatherPage } from '@/components/weather/WeatherPage';
import type { Pages } from '@/models/routes';

export const PAGES: Record<keyof Pages, ComponentType> = {
  Search: SearchPage,
  Route: RoutePage,
  NavLog: NavLogPage,
  Nearest: NearestPage,
  AirportInfo: AirportInfoPage,
  Briefing: BriefingPage,
  Weather: WeatherPage,
  Downloads: DownloadsPage,
  Coverage: CoveragePage,
  Devices: DevicesPage,
  GpsStatus: GpsStatusPage,
  Flights: FlightsPage,
  FlightTrack: FlightPage,
  Aircraft: AircraftPage,
  Settings: SettingsPage,
  Alerts: AlertsPage,
  Help: HelpPage,
  HelpTopic: HelpTopicPage,
};
