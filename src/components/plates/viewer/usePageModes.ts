import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { PlatePage } from '@/models/plates';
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

export function usePageModes(page: PlatePage | undefined): PageModes {
  const { press, ownship } = useServices();
  const [session] = useState(press.createSession);
  const [inking, setInking] = useState(false);
  const [following, setFollowing] = useState(false);
  const [modesOf, setModesOf] = useState(page);
  const airplaneOnPage = useStore(ownship.store, ({ position }) =>
    Boolean(position && page?.placement && showsPlace(page.placement, position)),
  );

  if (modesOf !== page) {
    setModesOf(page);
    setInking(false);
    setFollowing(false);
  }
  useEffect(() => session.clear, [session, page]);

  return {
    session,
    airplaneOnPage,
    inking,
    following: following && airplaneOnPage,
    setInking,
    setFollowing,
  };
}
