import type { AlertRule } from './rule';
import { autopilotRule } from './rules/autopilot';
import { clockRule } from './rules/clock';
import { deviceRule } from './rules/device';
import { obstacleRule } from './rules/obstacle';
import { permissionRule } from './rules/permission';
import { positionRule } from './rules/position';
import { trafficRule } from './rules/traffic';

/** Of two alerts at one level, that of the earlier rule comes first. */
const RULES = [
  trafficRule,
  obstacleRule,
  autopilotRule,
  positionRule,
  deviceRule,
  permissionRule,
  clockRule,
] as const;

/** All that any of the rules needs. */
type Needs = (typeof RULES)[number] extends (needs: infer All) => AlertRule ? All : never;

export const createAlertRules = (needs: Needs): AlertRule[] => RULES.map((rule) => rule(needs));
