export type AirportTab = 'info' | 'runways' | 'frequencies' | 'weather' | 'notams';
export type WeatherTab = 'airports' | 'winds' | 'pireps' | 'advisories' | 'tfrs';

/** The two views that stay mounted in flight. */
export type FlightTabs = {
  Map: undefined;
  Plates: undefined;
};

/** Pages that open over the map on a phone, and beside it on a large display. */
export type Pages = {
  Search: { text: string } | undefined;
  Route: undefined;
  NavLog: undefined;
  Nearest: undefined;
  /** With no airport: the active one, else the nearest. */
  AirportInfo: { airportIdent: string; tab?: AirportTab } | undefined;
  Briefing: undefined;
  Weather: { tab: WeatherTab } | undefined;
  Downloads: { intent: 'firstRun' | 'updateAll' } | undefined;
  Coverage: undefined;
  Devices: undefined;
  GpsStatus: undefined;
  Flights: undefined;
  FlightTrack: { id: number };
  Aircraft: undefined;
  Settings: undefined;
  Alerts: undefined;
  Help: undefined;
  HelpTopic: { topicId: string };
};
