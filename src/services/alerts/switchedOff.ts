import type { Settings } from '@/models/settings';
import { formatCount } from '@/utils/format';
import type { MotionPhase } from '../motion/motionService';
import type { AlertSwitch } from './rule';

const CLASSES_OFF = 'Class B, C, D alerts off';

/**
 * A switch outlasts the flight that it was set for, so the taxi brings a reminder. That of the
 * airspace classes stays in the air too, as it is switched off for each IFR flight.
 */
export function switchedOffReminder(
  switches: AlertSwitch[],
  settings: Settings,
  phase: MotionPhase,
): string | null {
  if (phase === 'parked') return null;
  const classes = settings.classAirspaceAlerts ? null : CLASSES_OFF;
  if (phase === 'airborne') return classes;
  const off = switches.filter(({ setting }) => !settings[setting]).length;
  if (off === 0) return settings.speaksAlerts ? null : 'Alerts are silent';
  return off === 1 && classes ? classes : `${formatCount(off, 'alert')} off`;
}
