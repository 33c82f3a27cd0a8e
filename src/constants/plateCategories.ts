import type { PlateCategory, PlatePackageKind, ProcedureType } from '@/models/plates';

interface CategoryFacts {
  heading: string;
  procType: ProcedureType;
  /** What a pilot needs on the ground is apart from the rest, so that VFR takes a small download. */
  packageKind: PlatePackageKind;
}

export const CATEGORY_FACTS: Record<PlateCategory, CategoryFacts> = {
  diagram: { heading: 'Airport diagram', procType: 'diagram', packageKind: 'diagrams' },
  approach: { heading: 'Approaches', procType: 'approach', packageKind: 'plates' },
  arrival: { heading: 'Arrivals', procType: 'arrival', packageKind: 'plates' },
  departure: { heading: 'Departures', procType: 'departure', packageKind: 'plates' },
  obstacleDeparture: {
    heading: 'Obstacle departures',
    procType: 'departure',
    packageKind: 'plates',
  },
  takeoffMinimums: { heading: 'Takeoff minimums', procType: 'other', packageKind: 'plates' },
  alternateMinimums: { heading: 'Alternate minimums', procType: 'other', packageKind: 'plates' },
  radarMinimums: { heading: 'Radar minimums', procType: 'other', packageKind: 'plates' },
  hotSpots: { heading: 'Hot spots', procType: 'other', packageKind: 'diagrams' },
  landAndHoldShort: { heading: 'Land and hold short', procType: 'other', packageKind: 'diagrams' },
  supplement: { heading: 'Chart Supplement', procType: 'other', packageKind: 'diagrams' },
  other: { heading: 'Other', procType: 'other', packageKind: 'plates' },
};
