import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { Validity } from '@/models/time';
import { hasExpired, hasStarted } from '@/utils/cycles';
import { formatUtcDay } from '@/utils/format';
import { Chip } from './Chip';

interface ExpiredChipProps {
  /** Rows that are folded away under a title and a count. With no rows, nothing shows. */
  subject: string;
  /** Everything of that subject that is on show. */
  editions: Validity[];
  overChart?: boolean;
}

function describeLapse(editions: Validity[], now: number): string | null {
  const [end] = editions
    .flatMap((edition) => (hasExpired(edition, now) && edition.expiresAt) || [])
    .sort();
  if (end) return `expired ${formatUtcDay(end)}`;
  const early = editions.find((edition) => edition.expiresAt !== null && !hasStarted(edition, now));
  return early ? `not valid until ${formatUtcDay(early.effectiveAt)}` : null;
}

/** The red stale badge. It appears at the moment of expiry, and leads to the update. */
export function ExpiredChip({ subject, editions, overChart }: ExpiredChipProps): ReactNode {
  const { openPage } = useNavigator();
  const lapse = useStore(useServices().time, ({ now }) => describeLapse(editions, now));
  if (!lapse) return null;
  return (
    <Chip
      overChart={overChart}
      tone="danger"
      icon="alert-circle"
      label={`${subject} ${lapse}`}
      onPress={() => openPage('Downloads', { intent: 'updateAll' })}
    />
  );
}
