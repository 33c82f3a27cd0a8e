import { createStore } from 'zustand/vanilla';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';

const SHOWN_MS = 4000;
// Long enough to find a button in turbulence.
const SHOWN_WITH_ACTION_MS = 7000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastService {
  store: Readable<{ toast: Toast | null }>;
  show(toast: Toast): void;
  dismiss(): void;
}

export function createToastService({ clock }: Pick<Ports, 'clock'>): ToastService {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  const dismiss = (): void => store.setState({ toast: null });
  let cancelTimer: Cancel | undefined;

  return {
    store,
    dismiss,
    show(toast) {
      cancelTimer?.();
      cancelTimer = clock.after(toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS, dismiss);
      store.setState({ toast });
    },
  };
}
