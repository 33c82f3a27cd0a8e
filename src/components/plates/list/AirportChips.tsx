import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDatabaseEdition, useFirstPosition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { AirportMark } from '@/models/plateBookmarks';
import { destinationAirport } from '@/services/route/wayAhead';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import type { IconName } from '../../common/Icon';

interface AirportChipsProps {
  listed: AirportMark | null;
  onChoose: (airport: AirportMark | string) => void;
  onFind: () => void;
}

/** The destination, the nearest and the recent ones, one tap apart. */
export function AirportChips({ listed, onChoose, onFind }: AirportChipsProps): ReactNode {
  const { plates, airports, wayAhead } = useServices();
  const recent = useStore(plates.arrangement, (arrangement) => arrangement.recentAirports);
  const active = useStore(wayAhead, destinationAirport);
  const position = useFirstPosition();
  const edition = useDatabaseEdition();
  const lookup = useLoaded(
    useCallback(
      async () => (position && edition ? airports.nearest(position, 1, { publicUse: true }) : []),
      [airports, edition, position],
    ),
  );
  const [nearest] = lookup.status === 'ready' ? lookup.value : [];

  const choices = new Map<string, AirportMark | string>(active ? [[active, active]] : []);
  for (const airport of [nearest, ...recent, listed])
    if (airport) choices.set(airport.ident, airport);
  const iconOf = (ident: string): IconName =>
    ident === active ? 'flag' : ident === nearest?.ident ? 'navigate' : 'time';

  return (
    <ChipRow>
      <Chip icon="search" label="Find airport" onPress={onFind} />
      {[...choices].map(([ident, airport]) => (
        <Chip
          key={ident}
          icon={iconOf(ident)}
          label={ident}
          selected={ident === listed?.ident}
          onPress={() => onChoose(airport)}
        />
      ))}
    </ChipRow>
  );
}
