import { type ReactNode, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { RoundButton } from '../../common/RoundButton';

/** Asks again for all that is on show and all that the flight needs. */
export function RefreshButton(): ReactNode {
  const { weather } = useServices();
  const [busy, setBusy] = useState(false);

  async function refresh(): Promise<void> {
    setBusy(true);
    await Promise.all(Object.values(weather.fetchers).map((fetcher) => fetcher.refresh()));
    setBusy(false);
  }

  return (
    <RoundButton label="Refresh" icon="refresh" disabled={busy} onPress={() => void refresh()} />
  );
}
