import { SECOND_MS } from '@/constants/units';
import type { Cancel } from '@/models/ports';
import { errorMessage } from '@/utils/errorMessage';
import { notamCell } from '../weather/notamFetcher';
import { type BriefingSources, planTrip, readBriefing, type TripBriefing } from './readBriefing';
import { type Survey, type SurveyNeeds, surveyTrip } from './survey';
import type { Trip } from './trip';

export type BriefingState = TripBriefing | 'noWay' | 'noPosition';

export interface BriefingService {
  /** Tells of the briefing and of each change, and keeps its airports' NOTAMs fetched and saved. */
  watch(listener: (state: BriefingState) => void): Cancel;
}

/** A survey, with what it was made for. It has none while the database is being read. */
interface Surveyed {
  key: unknown[];
  survey?: Survey;
  problem: string | null;
}

const NOTHING: Survey = {
  departure: null,
  destination: null,
  alternates: [],
  stations: [],
  stadiums: [],
};

const AT_ONCE_MS = 30;
/** ADS-B changes what is held twice a second. */
const SOON_MS = 5 * SECOND_MS;

export function createBriefingService(needs: BriefingSources & SurveyNeeds): BriefingService {
  const { aircraft, clock, database, navLog, wayAhead, weather } = needs;
  const { fetchers, notamStore, advisoryStore, tfrStore } = weather;
  const requests = Object.values(fetchers).map(({ status }) => status);
  const prompt = [wayAhead, navLog.choices, aircraft.store, database.store, ...requests];
  // The nav log passes on the time, the position and the reports.
  const steady = [navLog.store, notamStore, advisoryStore, tfrStore];

  function wantNotams({ departure, destination, alternates }: Survey): Cancel[] {
    // The ends go last, since a full cache drops the lists that came first.
    const airports = [...alternates, departure, destination].flatMap((one) => one?.airport ?? []);
    const { keepFor, want } = fetchers.notams;
    return [keepFor(airports), want(airports.flatMap((airport) => notamCell(airport) ?? []))];
  }

  function watch(listener: (state: BriefingState) => void): Cancel {
    let surveyed: Surveyed | null = null;
    let notamSubscriptions: Cancel[] = [];
    let updates = 0;
    const timers = new Map<number, Cancel>();

    async function resurvey(key: unknown[], trip: Trip): Promise<void> {
      const asked: Surveyed = (surveyed = { key, problem: null });
      asked.survey = await surveyTrip(needs, wayAhead.getState(), trip).catch((error: unknown) => {
        asked.problem = errorMessage(error);
        return NOTHING;
      });
      if (surveyed !== asked) return;
      notamSubscriptions.forEach((cancel) => cancel());
      notamSubscriptions = wantNotams(asked.survey);
      update();
    }

    /** A long briefing takes several tasks, and is dropped if a later update has overtaken it. */
    async function show(trip: Trip, survey: Survey, problem: string | null): Promise<void> {
      const turn = updates;
      const briefing = await readBriefing(needs, trip, survey, problem);
      if (surveyed && turn === updates) listener(briefing);
    }

    function update(): void {
      updates++;
      timers.forEach((cancel) => cancel());
      timers.clear();
      const way = wayAhead.getState();
      const trip = planTrip(needs);
      if (!trip) return listener(way.points.length > 0 ? 'noPosition' : 'noWay');
      const lengthNm = Math.round(trip.points[trip.points.length - 1].nm);
      const key = [way, database.store.getState(), trip.isAirborne, lengthNm];
      if (!surveyed?.key.every((part, index) => part === key[index])) void resurvey(key, trip);
      else if (surveyed.survey) void show(trip, surveyed.survey, surveyed.problem);
    }

    const updateAfter = (ms: number) => (): void => {
      if (!timers.has(ms)) timers.set(ms, clock.after(ms, update));
    };
    const subscriptions = [
      ...prompt.map((store) => store.subscribe(updateAfter(AT_ONCE_MS))),
      ...steady.map((store) => store.subscribe(updateAfter(SOON_MS))),
    ];
    update();
    return () => {
      surveyed = null;
      [...subscriptions, ...notamSubscriptions, ...timers.values()].forEach((cancel) => cancel());
    };
  }

  return { watch };
}
