import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { InstalledPackage } from '@/models/packages';
import { toSheets } from '@/services/charts/sheets';
import { sourcesInView } from '@/services/charts/wantedTiles';
import { isMagneticModelOld } from '@/utils/magnetic';
import { AirspaceChip } from '../airspace/AirspaceChip';
import { AlertsOffChip } from '../alerts/AlertsOffChip';
import { Chip } from '../common/Chip';
import { ExpiredChip } from '../common/ExpiredChip';
import { SimulatedChip } from '../common/SimulatedChip';
import { StatusRow } from '../common/StatusRow';
import { DownloadsChip } from '../downloads/DownloadsChip';
import { TrackChip } from '../flights/TrackChip';
import { GlideChip } from '../glide/GlideChip';
import { ObstacleChip } from '../obstacles/ObstacleChip';
import { ExpiredPlateChip, PlateOnMapChip } from '../plates/PlateChips';
import { TaxiChip } from '../plates/TaxiChip';
import { RadarChip } from '../radar/RadarChip';
import { ResumeRouteChip, RouteChangedChip } from '../route/RouteNotices';
import type { SurfaceHandle } from '../surface/createSurface';
import { useRestingView } from '../surface/surfaceHooks';
import { TerrainChip } from '../terrain/TerrainChip';
import { PlacedChip } from '../tools/PlacedChip';
import { TrafficChip } from '../traffic/TrafficChip';
import { AdvisoryChips } from '../weather/advisories/AdvisoryChips';
import { TfrChip } from '../weather/TfrChip';
import { MapPart } from '../common/MapPart';

interface StatusChipsProps {
  surface: SurfaceHandle;
  unreadable: InstalledPackage[];
}

function StaleChartChip({ surface }: { surface: SurfaceHandle }): ReactNode {
  const charts = usePackagesInUse(useSetting('layer'));
  const sheets = useMemo(() => toSheets(charts), [charts]);
  const shown = sourcesInView(sheets, useRestingView(surface), 0).map(({ edition }) => edition);
  return <ExpiredChip subject="Chart" editions={shown} overChart />;
}

/** The gravest first, since the last may be folded away. */
export function StatusChips({ surface, unreadable }: StatusChipsProps): ReactNode {
  const { map, time } = useServices();
  const { openPage } = useNavigator();
  const broken = useStore(map.store, (state) => state.broken);
  const modelIsOld = useStore(time, ({ now }) => isMagneticModelOld(now));
  const layer = useSetting('layer');
  return (
    <StatusRow
      lead={
        <>
          <SimulatedChip overChart />
          <RadarChip />
        </>
      }
    >
      <StaleChartChip surface={surface} />
      <ExpiredChip subject="Database" editions={usePackagesInUse('database')} overChart />
      <MapPart name="Plate dates">
        <ExpiredPlateChip />
      </MapPart>
      <MapPart name="Placed position">
        <PlacedChip />
      </MapPart>
      {unreadable.map(({ id, region }) => (
        <Chip
          key={id}
          overChart
          tone="danger"
          icon="alert-circle"
          label={`${region} chart is damaged`}
          onPress={() => openPage('Downloads')}
        />
      ))}
      {broken.map(({ name, retry }) => (
        <Chip
          key={name}
          overChart
          tone="danger"
          icon="refresh"
          label={`${name} failed`}
          onPress={retry}
        />
      ))}
      <RouteChangedChip />
      <MapPart name="Taxi diagram">
        <TaxiChip />
      </MapPart>
      <MapPart name="TFR status">
        <TfrChip surface={surface} />
      </MapPart>
      <ResumeRouteChip />
      <TrackChip />
      <TrafficChip />
      <ObstacleChip />
      <AirspaceChip />
      <MapPart name="Plate shortcuts">
        <PlateOnMapChip />
      </MapPart>
      <AlertsOffChip />
      <GlideChip />
      <DownloadsChip />
      <TerrainChip />
      <MapPart name="Advisory status">
        <AdvisoryChips surface={surface} />
      </MapPart>
      {layer === 'canadaTopo' && (
        <Chip overChart tone="caution" label="Not an aeronautical chart" />
      )}
      {modelIsOld && <Chip overChart tone="caution" icon="compass" label="Old magnetic model" />}
    </StatusRow>
  );
}
