import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useSetting } from '@/hooks/useSetting';
import type { MapLayer } from '@/models/packages';
import { coversView } from '@/services/charts/cover';
import { MapPart } from '../common/MapPart';
import { BackdropLayer, NO_SHEETS } from '../surface/BackdropLayer';
import { useSurface } from '../surface/surfaceHooks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';
import { SoftRelief } from '../terrain/SoftRelief';
import { AeronauticalLabels } from './AeronauticalLabels';
import { AeronauticalTiles } from './AeronauticalTiles';
import { useChartReader } from './useChartReader';

/** The scale at which a point of each chart's print is about a point of the screen. */
const LEGIBLE_PT_PER_NM: Record<MapLayer, number> = {
  sectional: 10,
  ifrLow: 7,
  ifrHigh: 4,
  wac: 5,
  tac: 20,
  canadaTopo: 20,
  terrain: Infinity,
  aeronautical: Infinity,
};

/** The map that is drawn from the database: a layer of its own, and what shows off every sheet. */
export function AeronauticalLayer(): ReactNode {
  const layer = useSetting('layer');
  const sheets = usePackagesInUse(layer);
  const terrain = usePackagesInUse('terrain');
  // Terrain packages have no tiles over the open sea.
  const opaque = layer === 'terrain' ? NO_SHEETS : sheets;
  const reader = useChartReader();
  const isInSight = useStore(
    useSurface().surface.viewStore,
    ({ view }) => view.width > 0 && !coversView(opaque, view, VIEW_STEP_PT),
  );
  const hasRelief = terrain.length > 0 && layer !== 'terrain';

  return (
    <>
      {isInSight && hasRelief && (
        <>
          <BackdropLayer under={opaque} isGroundOnly />
          <MapPart name="Terrain shading">
            <SoftRelief />
          </MapPart>
        </>
      )}
      {isInSight && <AeronauticalTiles reader={reader} under={opaque} isOverRelief={hasRelief} />}
      <MapPart name="Airports">
        <AeronauticalLabels
          reader={reader}
          sheets={sheets}
          legiblePtPerNm={LEGIBLE_PT_PER_NM[layer]}
        />
      </MapPart>
    </>
  );
}
