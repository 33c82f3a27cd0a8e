import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFlightView } from '@/hooks/useFlightView';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

/** Offers the diagram of the field under the airplane, unless that is the plate on show. */
export function TaxiChip({ shownPlateId }: { shownPlateId?: string }): ReactNode {
  const { plates } = useServices();
  const { showPlates } = useNavigator();
  const diagram = useStore(plates.diagramOffer, ({ mark }) => mark);
  const { sideBySide } = useFlightView();
  const openPlateId = useStore(plates.opened, ({ mark }) => mark?.plateId);
  if (!diagram || diagram.plateId === (sideBySide ? openPlateId : shownPlateId)) return null;
  return (
    <Chip
      overChart
      tone="accent"
      icon="git-branch"
      label={`Taxi diagram for ${diagram.airport.ident}`}
      onPress={() => {
        plates.open(diagram);
        showPlates();
      }}
    />
  );
}
