import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { shortPlateName } from '@/services/plates/plateMarks';
import { Chip } from '../common/Chip';
import { ExpiredChip } from '../common/ExpiredChip';
import { TaxiChip } from './TaxiChip';

/** The stale badge of the plate that lies on the map. */
export function ExpiredPlateChip(): ReactNode {
  const edition = useStore(useServices().plates.onMap, ({ plate }) => plate?.edition);
  return edition && <ExpiredChip overChart subject="Plate" editions={[edition]} />;
}

/** The map's chips for the plate that lies on it, and for the diagram after landing. */
export function PlateChips(): ReactNode {
  const { plates, map } = useServices();
  const { mark, plate } = useStore(plates.onMap);
  return (
    <>
      <TaxiChip />
      {mark && plate && (
        <Chip
          overChart
          icon="layers"
          label={shortPlateName(mark)}
          onPress={() => map.openCard({ kind: 'plate', id: mark.plateId })}
        />
      )}
    </>
  );
}
