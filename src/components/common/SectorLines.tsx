import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Call } from '@/services/airports/calling';
import { formatMhz } from '@/utils/format';
import { Text } from './Text';

/** Whom the frequency on the card is for, and the approach control to call before it. */
export function SectorLines({
  call,
  approach,
}: Record<'call' | 'approach', Call | null>): ReactNode {
  if (!call?.qualifier && !approach) return null;
  return (
    <View>
      {call && call.qualifier !== '' && (
        <Text variant="caption" color="secondary">
          {`${call.type} ${formatMhz(call.mhz)}: ${call.qualifier}`}
        </Text>
      )}
      {approach && (
        <Text variant="caption" color="secondary">
          <Text variant="detail" weight="semibold" color="accent" numeric>
            {`${approach.station} Approach ${formatMhz(approach.mhz)}`.trim()}
          </Text>
          {approach.qualifier && `  ${approach.qualifier}`}
        </Text>
      )}
    </View>
  );
}
