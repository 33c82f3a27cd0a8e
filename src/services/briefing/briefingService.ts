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

/** One answer from the server changes several stores. */
const GATHER_MS = 100;

export function createBriefingService(needs: BriefingSources & SurveyNeeds): BriefingService {
  const { clock, database, navLog, wayAhead, weather } = needs;
  // The nav log passes on the time, and each change of the way, the choices and the reports.
  const { sourceStore, notamStore, advisoryStore, tfrStore } = weather;
  const sources = [navLog.store, database.store, sourceStore, notamStore, advisoryStore, tfrStore];

  function wantNotams({ departure, destination, alternates }: Survey): Cancel[] {
    // The ends go last, since a full cache drops the lists that came first.
    const airports = [...alternates, departure, destination].flatMap((one) => one?.airport ?? []);
    const { keepFor, want } = weather.fetchers.notams;
    return [keepFor(airports), want(airports.flatMap((airport) => notamCell(airport) ?? []))];
  }

  function watch(listener: (state: BriefingState) => void): Cancel {
    let surveyed: Surveyed | null = null;
    let wishes: Cancel[] = [];
    let cancelUpdate: Cancel | null = null;

    async function resurvey(key: unknown[], trip: Trip): Promise<void> {
      const asked: Surveyed = (surveyed = { key, problem: null });
      asked.survey = await surveyTrip(needs, wayAhead.getState(), trip).catch((error: unknown) => {
        asked.problem = errorMessage(error);
        return NOTHING;
      });
      if (surveyed !== asked) return;
      wishes.forEach((letGo) => letGo());
      wishes = wantNotams(asked.survey);
      update();
    }

    function update(): void {
      cancelUpdate?.();
      cancelUpdate = null;
      const way = wayAhead.getState();
      const trip = planTrip(needs);
      if (!trip) return listener(way.points.length > 0 ? 'noPosition' : 'noWay');
      const lengthNm = Math.round(trip.points[trip.points.length - 1].nm);
      const key = [way, database.store.getState(), trip.isAirborne, lengthNm];
      if (!surveyed?.key.every((part, index) => part === key[index])) void resurvey(key, trip);
      else if (surveyed.survey)
        listener(readBriefing(needs, trip, surveyed.survey, surveyed.problem));
    }

    const subscriptions = sources.map((source) =>
      source.subscribe(() => void (cancelUpdate ??= clock.after(GATHER_MS, update))),
    );
    update();
    return () => {
      surveyed = null;
      cancelUpdate?.();
      [...subscriptions, ...wishes].forEach((cancel) => cancel());
    };
  }

  return { watch };
}
