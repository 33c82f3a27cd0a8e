import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { Chip } from '../common/Chip';

/** Says when terrain is not being checked, since the pilot would take silence for clearance. */
export function TerrainChip(): ReactNode {
  const { ownship, terrain } = useServices();
  const { openPage } = useNavigator();
  const isWanted = useSetting('terrainAlerts');
  const isAirborne = useIsAirborne();
  const lacksGround = useStore(terrain.store, ({ ahead }) => ahead?.isKnown === false);
  const lacksAltitude = useStore(ownship.store, ({ fix }) => fix?.altitudeFtMsl === null);
  if (!isWanted || !isAirborne || !(lacksGround || lacksAltitude)) return null;
  return (
    <Chip
      overChart
      icon="image"
      label="Terrain not checked"
      onPress={() => openPage(lacksAltitude ? 'GpsStatus' : 'Downloads')}
    />
  );
}
