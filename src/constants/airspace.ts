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
