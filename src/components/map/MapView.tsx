import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/units';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { InstalledPackage } from '@/models/packages';
import { formatAge } from '@/utils/age';
import { mercator } from '@/utils/mercator';
import { AeronauticalLayer } from '../aeronautical/AeronauticalLayer';
import { OutlineLayer } from '../airspace/OutlineLayer';
import { BreadcrumbLayer } from '../flights/BreadcrumbLayer';
import { GlideRingLayer } from '../glide/GlideRingLayer';
import { ObstacleLayer } from '../obstacles/ObstacleLayer';
import { PlateLayer } from '../plates/PlateLayer';
import { FinalsLayer } from '../runways/FinalsLayer';
import { RadarLayer } from '../radar/RadarLayer';
import type { SurfaceHandle } from '../surface/createSurface';
import { OwnshipLayer } from '../surface/OwnshipLayer';
import { Surface } from '../surface/Surface';
import { useSurfaceTouch } from '../surface/surfaceHooks';
import { TerrainLayers } from '../terrain/TerrainLayers';
import { ToolLayers } from '../tools/ToolLayers';
import { TrafficLayer } from '../traffic/TrafficLayer';
import { WeatherLayers } from '../weather/WeatherLayers';
import { ChartTiles } from './ChartTiles';
import { MapPart } from '../common/MapPart';

const TRACK_LINE_MINUTES = 2;

const OVERLAYS = {
  Terrain: TerrainLayers,
  'Plate overlay': PlateLayer,
  'Airspace outline': OutlineLayer,
  TFRs: WeatherLayers,
  Centerlines: FinalsLayer,
  Breadcrumb: BreadcrumbLayer,
  'Glide ring': GlideRingLayer,
  'Course and notes': ToolLayers,
  Obstacles: ObstacleLayer,
  Traffic: TrafficLayer,
};

interface MapViewProps {
  surface: SurfaceHandle;
  onShow: boolean;
  onUnreadable: (packages: InstalledPackage[]) => void;
}

function MapOwnship(): ReactNode {
  const { ownship, time, map } = useServices();
  const { position, lastKnown } = useStore(ownship.store);
  const staleNote = useStore(time, ({ now }) =>
    !position && lastKnown ? formatAge(lastKnown.receivedAt, now, SECOND_MS) : null,
  );
  useSurfaceTouch('ownship', { onPan: () => map.setFollowing(false) });
  return (
    <OwnshipLayer
      position={position ?? lastKnown?.position ?? null}
      staleNote={staleNote}
      trackMinutes={TRACK_LINE_MINUTES}
    />
  );
}

/** The chart and all that is drawn on it. */
export const MapView = memo(function MapView({
  surface,
  onShow,
  onUnreadable,
}: MapViewProps): ReactNode {
  const layer = useSetting('layer');
  return (
    <Surface surface={surface} label="Moving map" ground={mercator} visible={onShow}>
      <MapPart name="Aeronautical map">
        <AeronauticalLayer />
      </MapPart>
      <MapPart name="Chart">
        {layer !== 'terrain' && <ChartTiles kind={layer} onUnreadable={onUnreadable} />}
      </MapPart>
      <MapPart name="Radar">
        <RadarLayer onShow={onShow} />
      </MapPart>
      {Object.entries(OVERLAYS).map(([name, Layer]) => (
        <MapPart key={name} name={name}>
          <Layer />
        </MapPart>
      ))}
      <MapOwnship />
    </Surface>
  );
});
