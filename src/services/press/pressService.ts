import type { MapService } from '../map/mapService';
import type { SettingsService } from '../settings/settingsService';
import { snapLayer } from './candidates';
import { createPressSession, type PressNeeds, type PressSession } from './pressSession';

export interface PressService {
  /** The map's session. It has points exactly while the map shows its card. */
  onMap: PressSession;
  /** A session for another surface, such as a plate. */
  createSession(): PressSession;
}

interface Needs extends PressNeeds {
  map: Pick<MapService, 'store' | 'openCard' | 'closeCard'>;
  settings: Pick<SettingsService, 'store'>;
}

export function createPressService(needs: Needs): PressService {
  const { map, settings } = needs;
  const onMap = createPressSession(needs, () => snapLayer(settings.store.getState()));
  const hasCard = (): boolean => map.store.getState().card?.kind === 'press';
  const hasPoints = (): boolean => onMap.store.getState().points.length > 0;

  onMap.store.subscribe(() => {
    if (hasPoints() && !hasCard()) map.openCard({ kind: 'press', id: 'map' });
    else if (!hasPoints() && hasCard()) map.closeCard();
  });
  map.store.subscribe(({ card }) => {
    if (!hasPoints() || hasCard()) return;
    if (card) onMap.giveWay();
    else onMap.clear();
  });

  return { onMap, createSession: () => createPressSession(needs) };
}
