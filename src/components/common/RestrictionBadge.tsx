import type { ReactNode } from 'react';
import type { SearchResult } from '@/models/search';
import { Badge } from './Badge';

export function RestrictionBadge({ restriction }: Pick<SearchResult, 'restriction'>): ReactNode {
  if (!restriction) return null;
  const isClosed = restriction === 'Closed';
  return <Badge label={restriction} tone={isClosed ? 'danger' : 'caution'} filled={isClosed} />;
}
