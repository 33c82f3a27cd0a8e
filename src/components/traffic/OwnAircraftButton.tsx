import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import type { Target } from '@/models/traffic';
import { couldBeOwn } from '@/services/traffic/ownEcho';
import { Button } from '../common/Button';

/** For a receiver that has no address set, and so reports the airplane that carries it. */
export function OwnAircraftButton({ target }: { target: Target }): ReactNode {
  const { aircraft, map, toasts } = useServices();

  function claim(): void {
    const { identity } = aircraft.store.getState();
    const { address, callsign } = target.report;
    aircraft.change({ identity: { address, callsign } });
    map.closeCard();
    toasts.show({
      message: `${callsign ?? address} is your aircraft, and is no longer shown as traffic`,
      action: { label: 'Undo', onPress: () => aircraft.change({ identity }) },
    });
  }

  return couldBeOwn(target) && <Button look="tinted" label="This is me" onPress={claim} />;
}
