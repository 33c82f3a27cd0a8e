import { FEED_LABELS } from '@/constants/weather';
import type { DistanceUnit } from '@/models/settings';
import type { Notam } from '@/models/weather';
import { boundsAround } from '@/utils/bounds';
import type { Steps } from '@/utils/paced';
import type { AdvisoryState } from '../weather/advisories/advisoryCache';
import { checkAreas, type SourceCheck } from '../weather/coverage';
import type { NotamLists } from '../weather/notamCache';
import type { Reports } from '../weather/reportCache';
import type { AreasByFeed } from '../weather/sourceAreas';
import { type Alternates, chooseAlternates } from './alternates';
import { briefField, type FieldBriefing } from './fields';
import { briefAdvisories } from './findings/advisoryFindings';
import { fieldFindings } from './findings/fieldFindings';
import { type Finding, levelOf, type Note, worstFirst } from './findings/finding';
import { skyAtEnd, skyOnTheWay, urgentPireps } from './findings/skyFindings';
import { tfrFindings } from './findings/tfrFindings';
import { type Passing, passStations, thinStations } from './strip';
import type { Survey } from './survey';
import { arrivalAt, type Trip } from './trip';
import { doubtedLists, unknownAdvisories, unknownAtEnd, weatherGap } from './unknowns';
import { unplacedTfrs } from './unplacedTfrs';

/** What the weather service holds. */
export interface HeldWeather {
  reports: Reports;
  sources: AreasByFeed;
  notams: NotamLists;
  advisories: AdvisoryState;
  tfrs: Notam[];
  tfrCheck: SourceCheck;
}

export interface Briefing {
  trip: Trip;
  /** The worst first. */
  attention: Finding[];
  asides: Finding[];
  unknowns: Note[];
  /** From the departure to the destination. */
  strip: Passing[];
  departure: FieldBriefing | null;
  destination: FieldBriefing | null;
  alternates: Alternates;
  /** The oldest confirmation of any list that it rests on. Null when none has come. */
  asOf: number | null;
}

/** A round trip would otherwise say some things twice. */
const once = <Item extends Note>(notes: Item[]): Item[] => [
  ...new Map(notes.map((note) => [note.title + note.detail, note])).values(),
];

export function* composeBriefing(
  trip: Trip,
  survey: Survey,
  held: HeldWeather,
  unit: DistanceUnit,
): Steps<Briefing> {
  const { points, now } = trip;
  const [first, last] = [points[0], points[points.length - 1]];
  const departure = survey.departure && briefField(survey.departure, held, first.at, now);
  const destination = survey.destination && briefField(survey.destination, held, last.at, now);
  const ends = [departure, destination].filter((end) => end !== null);
  const stations = passStations(survey.stations, held.reports, trip).filter(({ airport }) =>
    ends.every((end) => end.airport.ident !== airport.ident),
  );
  yield;
  const advisories = yield* briefAdvisories(held.advisories, trip);
  yield;
  const unplaced = unplacedTfrs(held.tfrs, survey, trip);
  const findings = once([
    ...tfrFindings(held.tfrs, trip),
    ...advisories.findings,
    ...ends.flatMap(fieldFindings),
    ...ends.flatMap(skyAtEnd),
    ...skyOnTheWay(stations),
    ...urgentPireps(held.reports, trip),
    ...unplaced.asides,
  ]).sort(worstFirst);

  yield;
  const spots = points.map((point) => boundsAround(point, 0));
  const lists: [string, SourceCheck][] = [
    [FEED_LABELS.tfrs, held.tfrCheck],
    [FEED_LABELS.metars, checkAreas(held.sources.metars ?? [], spots, now)],
    [FEED_LABELS.tafs, checkAreas(held.sources.tafs ?? [], spots, now)],
    ...ends.map(({ airport, check }): [string, SourceCheck] => [`${airport.ident} NOTAMs`, check]),
  ];
  const confirmations = [...lists, ...Object.entries(advisories.checks)].flatMap(
    ([, { confirmedAt }]) => confirmedAt ?? [],
  );

  return {
    trip,
    attention: findings.filter((finding) => levelOf(finding) !== 'aside'),
    asides: findings.filter((finding) => levelOf(finding) === 'aside'),
    unknowns: once(
      [
        doubtedLists(lists, now),
        unknownAdvisories(advisories, now),
        ends.flatMap(unknownAtEnd),
        weatherGap(stations, trip, unit),
        unplaced.unknowns,
      ].flat(),
    ),
    strip: [departure ?? [], thinStations(stations, last.nm), destination ?? []].flat(),
    departure,
    destination,
    alternates: chooseAlternates(
      destination,
      survey.alternates.map((field) =>
        briefField(field, held, arrivalAt(field.airport, trip), now),
      ),
    ),
    asOf: confirmations.length > 0 ? Math.min(...confirmations) : null,
  };
}
