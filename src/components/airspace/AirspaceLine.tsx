import type { ReactNode } from 'react';
import type { LatLon } from '@/models/geo';
import { partStack, stackOf } from '@/services/airspace/stack';
import { stackSummary } from '@/services/airspace/words';
import { Text } from '../common/Text';
import { useAirspaceAt } from './useAirspaceAt';

/** The stack in one line, for a card at rest. */
export function AirspaceLine({ place }: { place: LatLon }): ReactNode {
  const volumes = useAirspaceAt(place)?.volumes ?? [];
  const stack = partStack(stackOf(volumes)).main;
  if (stack.length === 0) return null;
  return (
    <Text variant="caption" weight="medium" color="secondary" numberOfLines={1}>
      {stackSummary(stack)}
    </Text>
  );
}
