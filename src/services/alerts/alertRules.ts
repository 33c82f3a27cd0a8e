import type { AlertRule } from './rule';
import { classAirspaceRule, moaRule, restrictedAirspaceRule } from './rules/airspace';
import { autopilotRule } from './rules/autopilot';
import { clockRule } from './rules/clock';
import { destinationWeatherRule } from './rules/destinationWeather';
import { deviceRule } from './rules/device';
import { obstacleRule } from './rules/obstacle';
import { permissionRule } from './rules/permission';
import { positionRule } from './rules/position';
import { runwayRule } from './rules/runway';
import { sigmetRule } from './rules/sigmet';
import { terrainRule } from './rules/terrain';
import { tfrRule } from './rules/tfr';
import { trafficRule } from './rules/traffic';

/** Of two alerts at one level, that of the earlier rule comes first. */
const RULES = [
  terrainRule,
  trafficRule,
  obstacleRule,
  runwayRule,
  sigmetRule,
  autopilotRule,
  tfrRule,
  restrictedAirspaceRule,
  classAirspaceRule,
  positionRule,
  deviceRule,
  destinationWeatherRule,
  moaRule,
  permissionRule,
  clockRule,
] as const;

/** All that any of the rules needs. */
type Needs = (typeof RULES)[number] extends (needs: infer All) => AlertRule ? All : never;

export const createAlertRules = (needs: Needs): AlertRule[] => RULES.map((rule) => rule(needs));
