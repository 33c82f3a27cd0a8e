import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { PlatePage } from '@/models/plates';
import { isAtTaxiSpeed } from '@/services/plates/diagramOffer';
import { showsPlace } from '@/services/plates/platePosition';
import type { PressSession } from '@/services/press/pressSession';

/** What the pilot is doing on one page. All of it ends when another page is shown. */
export interface PageModes {
  session: PressSession;
  airplaneOnPage: boolean;
  inking: boolean;
  following: boolean;
  setInking(on: boolean): void;
  setFollowing(on: boolean): void;
}

export function usePageModes(page: PlatePage | undefined, isDiagram: boolean): PageModes {
  const { press, ownship } = useServices();
  const [session] = useState(press.createSession);
  const [inking, setInking] = useState(false);
  // Null until the pilot has chosen, or has begun to taxi on this page.
  const [following, setFollowing] = useState<boolean | null>(null);
  const [modesOf, setModesOf] = useState(page);
  const airplaneOnPage = useStore(ownship.store, ({ position }) =>
    Boolean(position && page?.placement && showsPlace(page.placement, position)),
  );
  const isSlow = useStore(ownship.store, ({ position }) => position && isAtTaxiSpeed(position));

  if (modesOf !== page) {
    setModesOf(page);
    setInking(false);
    setFollowing(null);
  } else if (following === null && isDiagram && airplaneOnPage && isSlow) setFollowing(true);
  useEffect(() => session.clear, [session, page]);

  return {
    session,
    airplaneOnPage,
    inking,
    following: following === true && airplaneOnPage,
    setInking,
    setFollowing,
  };
}
