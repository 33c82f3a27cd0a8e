import type { MapService } from '../map/mapService';
import { createPressSession, type PressNeeds, type PressSession } from './pressSession';

export interface PressService {
  /** The map's session. It has points exactly while the map shows its card. */
  onMap: PressSession;
  /** A session for another surface, such as a plate. */
  createSession(): PressSession;
}

export function createPressService(
  needs: PressNeeds & { map: Pick<MapService, 'store' | 'openCard' | 'closeCard'> },
): PressService {
  const { map } = needs;
  const onMap = createPressSession(needs);
  const hasCard = (): boolean => map.store.getState().card?.kind === 'press';
  const hasPoints = (): boolean => onMap.store.getState().points.length > 0;

  onMap.store.subscribe(() => {
    if (hasPoints() && !hasCard()) map.openCard({ kind: 'press', id: 'map' });
    else if (!hasPoints() && hasCard()) map.closeCard();
  });
  map.store.subscribe(() => {
    if (hasPoints() && !hasCard()) onMap.clear();
  });

  return { onMap, createSession: () => createPressSession(needs) };
}
