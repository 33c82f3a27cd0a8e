import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { shortPlateName } from '@/services/plates/plateMarks';
import { Chip } from '../common/Chip';
import { ExpiredChip } from '../common/ExpiredChip';

/** The stale badge of the plate that lies on the map. */
export function ExpiredPlateChip(): ReactNode {
  const edition = useStore(useServices().plates.onMap, ({ plate }) => plate?.edition);
  return edition && <ExpiredChip overChart subject="Plate" editions={[edition]} />;
}

export function PlateOnMapChip(): ReactNode {
  const { plates, map } = useServices();
  const { mark, plate } = useStore(plates.onMap);
  return (
    mark &&
    plate && (
      <Chip
        overChart
        icon="layers"
        label={shortPlateName(mark)}
        onPress={() => map.openCard({ kind: 'plate', id: mark.plateId })}
      />
    )
  );
}
