import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AirportDetails, AirportListing } from '@/models/airports';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import type { AirportFilter, AirportService } from '../airports/airportService';
import { isSunDown } from '../airports/daylight';
import type { NearestList } from '../airports/nearestWatch';
import { notamListOf, standingNotams } from '../weather/airportNotams';
import { notamCell } from '../weather/notamFetcher';
import type { WeatherService } from '../weather/weatherService';
import { bestField } from './bestField';
import type { GlideService, GlideState } from './glideService';
import { landingOption, type LandingOption } from './landingOption';

export interface LandingOptions {
  /** By ident, nearest first. One keeps its identity until something in it changes. */
  options: ReadonlyMap<string, LandingOption>;
  /** The best within a glide, else the nearest that is not closed. */
  choice: LandingOption | null;
  /** The status of the glide by which the fields were judged. */
  status: GlideState['status'] | 'loading';
}

export interface LandingWatch {
  store: Readable<LandingOptions>;
  start(): Cancel;
}

interface Needs extends Pick<Ports, 'clock'> {
  airports: Pick<AirportService, 'detailsOf'>;
  glide: Pick<GlideService, 'store' | 'reachOf'>;
  weather: Pick<WeatherService, 'notamStore' | 'fetchers'>;
}

/** Judges each field of Nearest as a place to land, again whenever the glide or a NOTAM changes. */
export function createLandingWatch(
  needs: Needs,
  nearest: Readable<NearestList>,
  { minRunwayFt = 0 }: AirportFilter = {},
): LandingWatch {
  const { airports, clock, glide, weather } = needs;
  const store = createStore<LandingOptions>(() => ({
    options: new Map(),
    choice: null,
    status: 'loading',
  }));
  let fields = new Map<string, [AirportListing, Promise<AirportDetails | null>]>();
  let subscriptions: Cancel[] = [];
  let asked = 0;
  let answered = 0;

  async function judge(): Promise<void> {
    const turn = ++asked;
    const listed = [...fields.values()];
    const isLoading = nearest.getState().airports === null;
    const { glider, status } = glide.store.getState();
    const now = clock.now();
    const isNight = listed.length > 0 && isSunDown(listed[0][0], now);
    const all = await Promise.all(
      listed.map(async ([airport, details]) => {
        const option = landingOption(airport, {
          reach: glider && (await glide.reachOf(glider, airport)),
          details: await details,
          ...standingNotams(notamListOf(weather.notamStore.getState(), airport), now),
          isNight,
          now,
        });
        const before = store.getState().options.get(airport.ident);
        return before && shallow(before, option) ? before : option;
      }),
    );
    if (turn < answered) return;
    answered = turn;
    const judged = all.filter(({ runwayFt }) => (runwayFt ?? 0) >= minRunwayFt);
    const best =
      glider && bestField(judged, glider.layers[glider.layers.length - 1].trueAirspeedKt);
    store.setState({
      options: new Map(judged.map((option) => [option.airport.ident, option])),
      choice: best ?? judged.find(({ state }) => state !== 'closed') ?? null,
      status: isLoading ? 'loading' : status,
    });
  }

  function follow(): void {
    const listed = nearest.getState().airports ?? [];
    // A field whose details cannot be read is still listed, and its row says what is unknown.
    const read = airports
      .detailsOf(listed.filter(({ ident }) => !fields.has(ident)))
      .catch(() => []);
    const detailsOf = async ({ ident }: AirportListing): Promise<AirportDetails | null> =>
      (await read).find((details) => details.ident === ident) ?? null;
    fields = new Map(
      listed.map((airport) => [
        airport.ident,
        fields.get(airport.ident) ?? [airport, detailsOf(airport)],
      ]),
    );
    const { notams } = weather.fetchers;
    const publicFields = listed.filter(({ isPublic }) => isPublic);
    const cells = new Set(publicFields.flatMap((airport) => notamCell(airport) ?? []));
    const earlier = subscriptions;
    subscriptions = [notams.keepFor(publicFields), notams.want([...cells])];
    earlier.forEach((cancel) => cancel());
    void judge();
  }

  return {
    store,
    start() {
      const stops = [
        nearest.subscribe(follow),
        ...[glide.store, weather.notamStore].map((source) => source.subscribe(() => void judge())),
      ];
      follow();
      return () => [...stops, ...subscriptions.splice(0)].forEach((stop) => stop());
    },
  };
}
