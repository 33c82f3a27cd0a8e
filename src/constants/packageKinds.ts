import type { MapLayer, PackageKind } from '@/models/packages';

export const TILE_PIXELS = 512;

export const KIND_NAMES: Record<PackageKind, string> = {
  database: 'Aviation database',
  sectional: 'Sectional',
  ifrLow: 'IFR Low',
  ifrHigh: 'IFR High',
  wac: 'WAC',
  tac: 'TAC',
  terrain: 'Terrain',
  canadaTopo: 'Canada Topo',
  plates: 'Plates',
  diagrams: 'Airport Diagrams',
};

export const LAYER_NAMES: Record<MapLayer, string> = {
  ...KIND_NAMES,
  aeronautical: 'Aeronautical',
};

/** How long an edition lasts. Null never expires. */
export const KIND_LIFETIME_DAYS: Record<PackageKind, 28 | 56 | null> = {
  database: 28,
  sectional: 56,
  ifrLow: 56,
  ifrHigh: 56,
  wac: 56,
  tac: 56,
  terrain: null,
  canadaTopo: null,
  plates: 28,
  diagrams: 28,
};
