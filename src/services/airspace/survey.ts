import type { LatLon, TrueDeg } from '@/models/geo';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import { trueDeg, wrap180 } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import type { AirportService } from '../airports/airportService';
import type { TerrainService } from '../terrain/terrainService';
import type { AirspaceService } from './airspaceService';
import { contactOf, type Contact } from './contact';
import { LOOK_AHEAD_MINUTES } from './lookAhead';
import { needsGround, shelvesAlong, type ShelfStretch } from './stack';

// One survey serves for this far, unless the airplane turns.
const SERVES_NM = 0.5;
const SERVES_DEG = 2;

export interface SurveyedStretch extends ShelfStretch {
  /** Where it begins, if a limit is measured from the ground and that is known. */
  groundFt: number | null;
  contact: Contact | null;
}

/** The airspace along the track, at every height. */
export interface Survey {
  from: LatLon;
  trackDeg: TrueDeg;
  lengthNm: number;
  stretches: SurveyedStretch[];
}

export interface SurveyNeeds extends Pick<Ports, 'clock'> {
  airports: Pick<AirportService, 'details'>;
  airspace: Pick<AirspaceService, 'along'>;
  terrain: Pick<TerrainService, 'elevationFt'>;
}

/** Never zero, so that with no track or no speed the airspace overhead is still found. */
export const nmPerMinuteOf = ({ groundSpeedKt, trackDeg }: Position): number =>
  Math.max(trackDeg === null ? 0 : (groundSpeedKt ?? 0), 0.01) / 60;

export const stillServes = (survey: Survey, fix: Position, flownNm: number): boolean =>
  flownNm + nmPerMinuteOf(fix) * LOOK_AHEAD_MINUTES <= survey.lengthNm &&
  flownNm <= (fix.trackDeg === null ? 0 : SERVES_NM) &&
  Math.abs(wrap180((fix.trackDeg ?? 0) - survey.trackDeg)) <= SERVES_DEG;

export async function surveyAhead(
  fix: Position,
  { airports, airspace, clock, terrain }: SurveyNeeds,
): Promise<Survey> {
  const trackDeg = fix.trackDeg ?? trueDeg(0);
  const lengthNm = nmPerMinuteOf(fix) * LOOK_AHEAD_MINUTES + SERVES_NM;
  const crossings = await airspace.along([fix, destination(fix, trackDeg, lengthNm)]);
  const contacts = new Map<string, Promise<Contact | null>>();
  /** The shelves of a Class B share one, which is chosen once. */
  function contactFor({ shelf }: ShelfStretch): Promise<Contact | null> {
    const key = [shelf.kind, shelf.airportIdents, shelf.agency, shelf.agencyMhz].join();
    const contact = contacts.get(key) ?? contactOf(shelf, fix, airports.details, clock.now());
    contacts.set(key, contact);
    return contact;
  }
  const stretches = shelvesAlong(crossings ?? []).map(async (stretch) => ({
    ...stretch,
    groundFt: needsGround(stretch.shelf)
      ? await terrain.elevationFt(destination(fix, trackDeg, stretch.fromNm)).catch(() => null)
      : null,
    contact: await contactFor(stretch),
  }));
  return { from: fix, trackDeg, lengthNm, stretches: await Promise.all(stretches) };
}
