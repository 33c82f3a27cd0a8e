import type { FacilityType } from '@/models/airports';

export const FACILITY_NAMES: Record<FacilityType, string> = {
  airport: 'Airport',
  heliport: 'Heliport',
  seaplaneBase: 'Seaplane base',
  ultralight: 'Ultralight field',
  gliderport: 'Gliderport',
  balloonport: 'Balloonport',
};
