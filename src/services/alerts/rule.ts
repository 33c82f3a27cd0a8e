import type { AirportDetails } from '@/models/airports';
import type { Obstacle } from '@/models/obstacles';
import type { Position } from '@/models/position';
import type { Pages } from '@/models/routes';
import type { DistanceUnit, SwitchSetting } from '@/models/settings';
import type { MapCardRef, MapFocus } from '../map/mapService';
import type { RunwayLeg } from './runwayLeg';

/** A notice shows on the map alone. A caution (amber) and a warning (red) show on every screen. */
export type AlertLevel = 'notice' | 'caution' | 'warning';
export const URGENCY: Record<AlertLevel, number> = { notice: 1, caution: 2, warning: 3 };

type PageLead = { [Name in keyof Pages]: { page: Name; params?: Pages[Name] } }[keyof Pages];

/** Where a tap on an alert goes: to something on the map, or to a page. */
export type AlertLead = { focus: MapFocus; card?: MapCardRef } | PageLead;

export interface Hazard {
  /** Unique within its rule, and the same for as long as the hazard lasts, whatever its level. */
  id: string;
  level: AlertLevel;
  /** Rises as the hazard worsens within one level. Each rise is told again. */
  severity?: number;
  message: string;
  /** A few words, spelled as they are said. Without them there is no sound and no vibration. */
  spoken?: string;
  leadsTo?: AlertLead;
  action?: { label: string; onPress: () => void };
  /** The map rings it. */
  tower?: Obstacle;
  /** Acknowledging it stops the voice, but leaves it on the screen. */
  staysInSight?: boolean;
  /** Shows on the map alone, as a notice does. */
  isMapOnly?: boolean;
}

/** The live fix of an airplane in the air. */
export interface Flight extends Position {
  climbFpm: number;
  /** Null unless it is taking off or landing in the ordinary way. */
  leg: RunwayLeg | null;
  /** The elevation of the nearest field, if one is within a few miles. */
  nearestFieldFt: number | null;
}

export interface Situation {
  /** Null on the ground and without a live fix. A placed position is never a flight. */
  flight: Flight | null;
  /** The live fix of an airplane on the ground, and the fields round it. */
  ground: { fix: Position; fields: AirportDetails[] } | null;
  /** Stays true when the fix is lost in the air. */
  isAirborne: boolean;
  now: number;
  unit: DistanceUnit;
}

/** A kind's row on the Alerts page of Settings. */
export interface AlertSwitch {
  setting: SwitchSetting;
  title: string;
  detail: string;
  /** What the play button says. */
  sample: string;
}

export interface AlertRule {
  kind: string;
  switch?: AlertSwitch;
  /** It is checked at each fix, once a second, and when one of these stores changes. */
  watches?: { subscribe(listener: () => void): unknown }[];
  /** How long a hazard must be gone before it is announced again. The default is 30 s. */
  rearmsAfterMs?: number;
  /** While this is true, a hazard that has gone stays acknowledged. */
  staysAcknowledged?(id: string): boolean;
  /** The hazards there are now, the most urgent first. */
  check(situation: Situation): Hazard[];
}

export interface Alert extends Hazard {
  kind: string;
  /** Its kind and its id. */
  key: string;
  acknowledged: boolean;
}
