import { createStore } from 'zustand/vanilla';
import { FEED_LABELS } from '@/constants/weather';
import { createWeatherService } from '@/services/weather/weatherService';
import { fakeHandset, fakeNetwork, manualClock, memoryKeyValues, settle } from './fakePorts';

const noDatabase = () => Promise.reject(new Error('The aviation database is not installed'));

/** The weather service on a backend whose answers the test sets in `server`. */
export function weatherRig({
  at = '2027-01-07T18:00:00Z',
  keyValues = memoryKeyValues(),
  ...parts
} = {}) {
  const clock = manualClock(at);
  const server = {
    fetchWeather: [],
    fetchTfrs: [],
    fetchNotams: [],
    fetchAdvisories: [],
    failure: null,
    confirmedAt: null,
    failing: [],
  };
  const asked = { fetchWeather: [], fetchTfrs: [], fetchNotams: [], fetchAdvisories: [] };
  const call = (name: string) => async (query: unknown) => {
    asked[name].push(query);
    if (server.failure) throw server.failure;
    const now = new Date(clock.now()).toISOString();
    return {
      items: server[name],
      confirmedAt:
        server.confirmedAt ??
        Object.fromEntries(Object.keys(FEED_LABELS).map((feed) => [feed, now])),
      failing: server.failing,
    };
  };
  const needs = {
    clock,
    keyValues,
    api: Object.fromEntries(Object.keys(asked).map((name) => [name, call(name)])),
    handset: fakeHandset(),
    network: fakeNetwork(),
    ownship: { store: createStore(() => ({ position: null, lastKnown: null })) },
    wayAhead: createStore(() => ({ start: null, points: [], destination: null })),
    database: { store: createStore(() => ({ edition: null })), all: noDatabase },
    airports: { nearest: noDatabase },
    ...parts,
  };
  return {
    ...needs,
    server,
    asked,
    weather: createWeatherService(needs),
    async wait(seconds: number) {
      await settle();
      clock.advance(seconds * 1000);
      await settle();
    },
  };
}
