import { HOUR_MS } from '@/constants/units';
import type { Airport } from '@/models/airports';
import { FLIGHT_CATEGORIES, type FlightCategory, type WeatherReport } from '@/models/weather';
import { isReportStale } from '@/utils/weather/age';
import { decodeMetar } from '@/utils/weather/metar';
import type { ActivePointService } from '../../activePoint/activePointService';
import type { AirportService } from '../../airports/airportService';
import type { DatabaseService } from '../../database/databaseService';
import type { MotionService } from '../../motion/motionService';
import { BORROW_WITHIN_NM, reportingField } from '../../weather/fieldStation';
import { stationReport } from '../../weather/selectors';
import type { WeatherService } from '../../weather/weatherService';
import type { AlertRule, Hazard } from '../rule';

const SPOKEN: Record<FlightCategory, string> = {
  VFR: 'V F R',
  MVFR: 'marginal V F R',
  IFR: 'I F R',
  LIFR: 'low I F R',
};

interface Needs {
  activePoint: Pick<ActivePointService, 'store'>;
  airports: Pick<AirportService, 'details' | 'stationsNear'>;
  database: Pick<DatabaseService, 'store'>;
  motion: MotionService;
  weather: Pick<WeatherService, 'reportStore'>;
}

interface Destination {
  field: Airport;
  neighbors: Airport[];
}

/** The last report, and the alert that it or an earlier one raised. */
interface Outlook {
  field: Airport;
  metar: WeatherReport;
  /** The last that was known. */
  category: FlightCategory | null;
  hasThunder: boolean;
  hazard: Hazard | null;
}

function watchDestination({ activePoint, airports, database }: Needs): () => Destination | null {
  let destination: Destination | null = null;
  let asked = 0;

  async function read(): Promise<Destination | null> {
    const waypoint = activePoint.store.getState().point?.waypoint;
    const field = waypoint?.kind === 'airport' ? await airports.details(waypoint.ident) : null;
    return field && { field, neighbors: await airports.stationsNear(field, BORROW_WITHIN_NM) };
  }

  async function follow(): Promise<void> {
    const turn = ++asked;
    const found = await read().catch(() => null);
    if (turn === asked) destination = found;
  }

  for (const { store } of [activePoint, database]) store.subscribe(() => void follow());
  void follow();
  return () => destination;
}

function nextOutlook(last: Outlook | null, field: Airport, metar: WeatherReport): Outlook {
  const isSamePlace = last?.field.ident === field.ident && last.metar.stationId === metar.stationId;
  const before = isSamePlace ? last : null;
  const category = metar.flightCategory ?? before?.category ?? null;
  const hasThunder = decodeMetar(metar.raw).weather?.some((group) => group.includes('TS')) ?? false;
  const outlook = { field, metar, category, hasThunder, hazard: null };
  if (!before) return outlook;

  const fall =
    category && before.category
      ? FLIGHT_CATEGORIES.indexOf(category) - FLIGHT_CATEGORIES.indexOf(before.category)
      : 0;
  const gainsThunder = hasThunder && !before.hasThunder;
  if (fall <= 0 && !gainsThunder) {
    const hasImproved = fall < 0 || hasThunder !== before.hasThunder;
    return { ...outlook, hazard: hasImproved ? null : before.hazard };
  }
  const news = (categoryName: string | null): string =>
    fall > 0
      ? `is now ${categoryName}${hasThunder ? ', with a thunderstorm' : ''}`
      : 'reports a thunderstorm';
  const isOwn = metar.stationId === field.weatherStationId;
  const hazard: Hazard = {
    id: metar.raw,
    level: 'caution',
    message: `${isOwn ? field.ident : `${metar.stationId}, near ${field.ident},`} ${news(category)}`,
    spoken: `Destination ${news(category && SPOKEN[category])}`,
    leadsTo: { page: 'AirportInfo', params: { airportIdent: field.ident, tab: 'weather' } },
  };
  return { ...outlook, hazard };
}

export function destinationWeatherRule(needs: Needs): AlertRule {
  const { motion, weather } = needs;
  const currentDestination = watchDestination(needs);
  const metarOf = (stationId: string | null): WeatherReport | undefined =>
    stationReport(weather.reportStore.getState(), stationId, 'metar');
  let outlook: Outlook | null = null;

  return {
    kind: 'destinationWeather',
    switch: {
      setting: 'destinationWeatherAlerts',
      title: 'Destination weather',
      detail: 'A lower category, or a thunderstorm',
      sample: 'Destination is now I F R',
    },
    watches: [weather.reportStore],
    // Long enough that one report is announced only once.
    rearmsAfterMs: 3 * HOUR_MS,
    check({ flight, now }) {
      const destination = currentDestination();
      if (!destination || motion.store.getState().phase === 'parked') {
        outlook = null;
        return [];
      }
      const { field, neighbors } = destination;
      const metar = metarOf(
        reportingField(field, neighbors, metarOf, now)?.weatherStationId ?? null,
      );
      if (!metar || isReportStale(metar, now)) return [];
      if (metar.raw !== outlook?.metar.raw || field !== outlook.field) {
        outlook = nextOutlook(outlook, field, metar);
      }
      // A change that comes while taxiing or in the pattern waits until the pilot has time for it.
      return flight && flight.leg?.name !== 'pattern' && outlook.hazard ? [outlook.hazard] : [];
    },
  };
}
