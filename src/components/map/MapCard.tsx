import type { ComponentType, ReactNode } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import type { MapCardRef } from '@/services/map/mapService';
import { Banner } from '../common/Banner';
import { CrashGuard } from '../common/CrashGuard';
import { PlateOverlayCard } from '../plates/PlateOverlayCard';
import { RadarCard } from '../radar/RadarCard';
import { PressCard } from '../tools/PressCard';
import { TrafficCard } from '../traffic/TrafficCard';
import { AdvisoryCard } from '../weather/advisories/AdvisoryCard';
import { PirepCard } from '../weather/PirepCard';
import { StadiumCard } from '../weather/StadiumCard';
import { StationCard } from '../weather/StationCard';
import { TfrCard } from '../weather/TfrCard';

const CARDS: Record<MapCardRef['kind'], ComponentType<{ id: string }>> = {
  press: PressCard,
  tfr: TfrCard,
  stadium: StadiumCard,
  advisory: AdvisoryCard,
  radar: RadarCard,
  pirep: PirepCard,
  station: StationCard,
  traffic: TrafficCard,
  plate: PlateOverlayCard,
};

/** Takes the dock's place, with no backdrop, so that the chart stays within reach. */
export function MapCard({ kind, id }: MapCardRef): ReactNode {
  const { map } = useServices();
  const Card = CARDS[kind];
  useBackButton(map.closeCard);
  return (
    <CrashGuard
      key={kind}
      fallback={() => (
        <Banner tone="danger" message="This card could not be shown" onDismiss={map.closeCard} />
      )}
    >
      <Card id={id} />
    </CrashGuard>
  );
}
