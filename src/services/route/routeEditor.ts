import { createStore } from 'zustand/vanilla';
import type { ActiveCourse } from '@/models/activePoint';
import type { Route } from '@/models/flightRoute';
import type { Readable } from '@/stores/readable';
import type { ToastService } from '../toasts/toastService';
import { createFollower, type Follower, type FollowerNeeds, type RouteState } from './follower';

export interface Step {
  state: RouteState;
  course: ActiveCourse;
}

export interface EditorNeeds extends FollowerNeeds {
  toasts: Pick<ToastService, 'show' | 'dismiss'>;
}

/** What each of the pilot's changes to the route is made with. */
export interface RouteEditor extends Follower {
  history: Readable<{ steps: Step[] }>;
  undo(): void;
  /** Does the work as one step, and offers Undo in a toast with this message. */
  change(message: string, work: () => void): void;
  /** Hands an action the present route. With no route, the action does nothing. */
  withRoute<Args extends unknown[]>(
    act: (route: Route, ...args: Args) => void,
  ): (...args: Args) => void;
}

const UNDO_STEPS = 30;

export function createRouteEditor(needs: EditorNeeds): RouteEditor {
  const { activePoint, toasts } = needs;
  const follower = createFollower(needs);
  const { store } = follower;
  const history = createStore<{ steps: Step[] }>(() => ({ steps: [] }));
  let isChanging = false;

  function quietly(work: () => void): void {
    isChanging = true;
    work();
    isChanging = false;
  }

  // Undoing an older edit must not also call off a diversion that was begun since.
  activePoint.store.subscribe(({ point, leg }, before) => {
    if (!isChanging && !leg && point !== before.point) history.setState({ steps: [] });
  });

  function undo(): void {
    const [step, ...steps] = history.getState().steps;
    if (!step) return;
    history.setState({ steps });
    toasts.dismiss();
    quietly(() => {
      store.setState(step.state);
      activePoint.restore(step.course);
    });
  }

  function change(message: string, work: () => void): void {
    const step = { state: store.getState(), course: activePoint.store.getState() };
    history.setState(({ steps }) => ({ steps: [step, ...steps].slice(0, UNDO_STEPS) }));
    quietly(work);
    toasts.show({ message, action: { label: 'Undo', onPress: undo } });
  }

  const withRoute =
    <Args extends unknown[]>(act: (route: Route, ...args: Args) => void) =>
    (...args: Args): void => {
      const { route } = store.getState();
      if (route) act(route, ...args);
    };

  return { ...follower, history, undo, change, withRoute };
}
