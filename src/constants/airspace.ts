import type { AirspaceKind, AirspaceLayer } from '@/models/airspace';

export const AIRSPACE_KIND_NAMES: Record<AirspaceKind, string> = {
  prohibited: 'Prohibited area',
  restricted: 'Restricted area',
  specialRules: 'Special rules area',
  classB: 'Class B',
  classC: 'Class C',
  classD: 'Class D',
  moa: 'MOA',
  warning: 'Warning area',
  danger: 'Danger area',
  alert: 'Alert area',
  classE: 'Class E',
  modeC: 'Mode C veil',
};

export const AIRSPACE_LAYER_NAMES: Record<AirspaceLayer, string> = {
  class: 'Class B, C, D or E airspace',
  specialUse: 'special-use airspace',
  specialRules: 'special rules areas',
};

/** These need no radio call and are no hazard, so they raise no alert and stay out of summaries. */
export const BACKGROUND_KINDS: AirspaceKind[] = ['classE', 'modeC'];

/** The sectional's two inks. Each has a contrast of 4.5 on a card. */
export const AIRSPACE_INKS = {
  day: { blue: '#14609E', magenta: '#9A2A68' },
  night: { blue: '#6FB4F2', magenta: '#F08BC4' },
} as const;

export interface AirspaceLook {
  ink: 'blue' | 'magenta';
  edge: 'solid' | 'dashed' | 'hatched' | 'thin';
}

/** As the sectional prints them. */
export const AIRSPACE_LOOKS: Record<AirspaceKind, AirspaceLook> = {
  prohibited: { ink: 'blue', edge: 'hatched' },
  restricted: { ink: 'blue', edge: 'hatched' },
  specialRules: { ink: 'blue', edge: 'hatched' },
  classB: { ink: 'blue', edge: 'solid' },
  classC: { ink: 'magenta', edge: 'solid' },
  classD: { ink: 'blue', edge: 'dashed' },
  moa: { ink: 'magenta', edge: 'hatched' },
  warning: { ink: 'blue', edge: 'hatched' },
  danger: { ink: 'blue', edge: 'hatched' },
  alert: { ink: 'magenta', edge: 'hatched' },
  classE: { ink: 'magenta', edge: 'dashed' },
  modeC: { ink: 'magenta', edge: 'thin' },
};
