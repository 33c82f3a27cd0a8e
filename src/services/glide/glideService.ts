import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Airport } from '@/models/airports';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { distanceNm } from '@/utils/geodesy';
import { decodeWinds } from '@/utils/weather/windsAloft';
import type { AircraftService } from '../aircraft/aircraftService';
import type { OwnshipService } from '../ownship/ownshipService';
import { isFlying } from '../terrain/clearance';
import type { TerrainService } from '../terrain/terrainService';
import { windsForecastAt } from '../weather/forecastWind';
import type { WeatherService } from '../weather/weatherService';
import { airBelow, type Glider } from './descent';
import { fieldReach, type FieldReach } from './fieldReach';
import { glideRing, type GlideRing } from './glideRing';

export type GlideState =
  | { status: 'notFlying' | 'noFigures' | 'noAltitude'; glider: null }
  | { status: 'forecastWind' | 'stillAir'; glider: Glider };

export interface GlideService {
  /** Renewed every few seconds in flight, and at once when its status changes. */
  store: Readable<GlideState>;
  /** Null unless someone wants it. */
  ringStore: Readable<{ ring: GlideRing | null }>;
  wantRing(): Cancel;
  reachOf(glider: Glider, field: Airport): Promise<FieldReach>;
}

interface Needs extends Pick<Ports, 'clock'> {
  aircraft: Pick<AircraftService, 'store'>;
  ownship: Pick<OwnshipService, 'store'>;
  terrain: Pick<TerrainService, 'store' | 'heights'>;
  weather: Pick<WeatherService, 'reportStore'>;
}

const RENEW_MS = 2.5 * SECOND_MS;
const RENEW_NM = 0.5;

export function createGlideService(needs: Needs): GlideService {
  const { aircraft, clock, ownship, terrain, weather } = needs;
  const store = createStore<GlideState>(() => ({ status: 'notFlying', glider: null }));
  const ringStore = createStore<{ ring: GlideRing | null }>(() => ({ ring: null }));
  let renewedAt = -Infinity;

  function present(): GlideState {
    const held = store.getState();
    const without = (status: 'notFlying' | 'noFigures' | 'noAltitude'): GlideState =>
      held.status === status ? held : { status, glider: null };
    const { fix } = ownship.store.getState();
    const { glideRatio: ratio, glideKt } = aircraft.store.getState();
    if (!fix || !isFlying(fix, terrain.store.getState().aboveGroundFt)) return without('notFlying');
    if (ratio === null || glideKt === null) return without('noFigures');
    const { lat, lon, trackDeg, altitudeFtMsl: altitudeFt } = fix;
    if (altitudeFt === null) return without('noAltitude');
    const isRecent = clock.monotonic() - renewedAt < RENEW_MS;
    if (held.glider && isRecent && distanceNm(held.glider, fix) < RENEW_NM) return held;

    renewedAt = clock.monotonic();
    const forecast = windsForecastAt(weather.reportStore.getState(), fix, clock.now());
    const winds = forecast ? decodeWinds(forecast.raw) : [];
    const layers = airBelow(altitudeFt, glideKt, winds);
    return {
      status: winds.length > 0 ? 'forecastWind' : 'stillAir',
      glider: { lat, lon, altitudeFt, trackDeg, ratio, layers },
    };
  }

  const review = (): void => store.setState(present(), true);
  ownship.store.subscribe(review);
  aircraft.store.subscribe(() => {
    renewedAt = -Infinity;
    review();
  });

  return {
    store,
    ringStore,
    reachOf: (glider, field) => fieldReach(glider, field, terrain.heights),
    wantRing() {
      let asked = 0;
      let answered = 0;
      async function draw({ glider }: GlideState): Promise<void> {
        const turn = ++asked;
        const ring = glider && (await glideRing(glider, terrain.heights));
        if (turn < answered) return;
        answered = turn;
        ringStore.setState({ ring });
      }
      const stop = store.subscribe((state) => void draw(state));
      void draw(store.getState());
      return () => {
        answered = Infinity;
        stop();
        ringStore.setState({ ring: null });
      };
    },
  };
}
