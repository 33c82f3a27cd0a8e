import type { Aircraft } from '@/models/aircraft';
import type { LogLeg, NavLog } from '@/models/navLog';
import { DASH, formatCount, formatFeet } from '@/utils/format';
import { pointName } from '../activePoint/pointName';

export interface LogNotice {
  message: string;
  /** Set where the aircraft's figures would put it right. */
  needsAircraft?: boolean;
}

/** Rounded up, since fuel is never to be understated. */
export const formatGallons = (gallons: number | null): string =>
  gallons === null ? DASH : `${(Math.ceil(gallons * 10 - 1e-6) / 10 + 0).toFixed(1)} gal`;

export const fuelWithReserve = ({ fuelGal, reserveGal }: NavLog): number | null =>
  fuelGal === null || reserveGal === null ? null : fuelGal + reserveGal;

export const logName = ({ start, legs }: NavLog): string =>
  `${start ? pointName(start) : 'From the airplane'} to ${pointName(legs[legs.length - 1].to)}`;

export const isBelowMea = ({ to }: LogLeg, altitudeFt: number | null): boolean =>
  altitudeFt !== null && altitudeFt < (to.meaFt ?? 0);

/** What the figures lack, and what is wrong with the plan. */
export function logNotices(
  { legs, altitudeFt }: NavLog,
  { cruiseKt, fuelGalPerHour }: Aircraft,
): LogNotice[] {
  const onLegs = (isSo: (leg: LogLeg) => boolean, say: (where: string) => string): LogNotice[] => {
    const { length } = legs.filter(isSo);
    const where = length === legs.length ? 'this trip' : formatCount(length, 'leg');
    return length > 0 ? [{ message: say(where) }] : [];
  };
  const lacking =
    cruiseKt === null
      ? 'No cruise speed is set, so there are no headings, times or fuel.'
      : fuelGalPerHour === null && 'No fuel burn is set, so there is no fuel figure.';
  const stillAir = cruiseKt === null ? '' : ' Times and fuel assume still air.';
  return [
    ...(lacking ? [{ message: lacking, needsAircraft: true }] : []),
    ...onLegs(
      (leg) => leg.isWindTooStrong,
      (where) => `The wind on ${where} is too strong for this airplane.`,
    ),
    ...onLegs(
      (leg) => isBelowMea(leg, altitudeFt),
      (where) => `${formatFeet(altitudeFt)} is below the MEA on ${where}.`,
    ),
    ...onLegs(
      (leg) => leg.lacksWind,
      (where) =>
        (altitudeFt === null
          ? 'No wind until you choose an altitude.'
          : `No wind forecast for ${where} at this altitude and time.`) + stillAir,
    ),
    ...onLegs(
      (leg) => leg.hasStaleWind,
      (where) => `The wind forecast for ${where} is stale.`,
    ),
  ];
}
