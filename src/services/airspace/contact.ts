import type { AirspaceVolume } from '@/models/airspace';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { distanceNm } from '@/utils/geodesy';
import type { AirportService } from '../airports/airportService';
import { approachCall, fieldCall } from '../airports/calling';

export interface Contact {
  /** "Seattle Approach" */
  name: string;
  mhz: number | null;
}

/** Whom to call from a place: Approach for that sector of a Class B or C, a tower, or an agency. */
export async function contactOf(
  { kind, airportIdents, agency, agencyMhz }: AirspaceVolume,
  from: LatLon & Pick<Position, 'altitudeFtMsl'>,
  details: AirportService['details'],
  now: number,
): Promise<Contact | null> {
  if (agency) return { name: agency, mhz: agencyMhz };
  // The airspace matters more than its frequency, so it is told even if this fails.
  const airports = await Promise.all(airportIdents.map((id) => details(id).catch(() => null)));
  const [airport] = airports
    .filter((found) => found !== null)
    .sort((a, b) => distanceNm(from, a) - distanceNm(from, b));
  if (!airport) return null;
  const hasApproach = kind === 'classB' || kind === 'classC';
  const call = (hasApproach && approachCall(airport, from, now)) || fieldCall(airport, from, now);
  if (!call) return null;
  const name = call.station.endsWith(call.type) ? call.station : `${call.station} ${call.type}`;
  return { name: name.trim(), mhz: call.mhz };
}
