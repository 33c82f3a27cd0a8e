import type { ReactNode } from 'react';
import { describeClosures, type ClosedRunway } from '@/services/runways/closures';
import { Badge } from './Badge';
import { Text } from './Text';

export function ClosureBadge({ closure }: { closure: ClosedRunway }): ReactNode {
  return (
    <Badge
      filled
      tone={closure.isCertain ? 'danger' : 'caution'}
      label={describeClosures([closure])}
    />
  );
}

export function ClosuresUnknown({ areSomeShown }: { areSomeShown: boolean }): ReactNode {
  return (
    <Text variant="caption" color="secondary" centered>
      {`${areSomeShown ? 'Other' : 'Runway'} closures are unknown without current NOTAMs.`}
    </Text>
  );
}
