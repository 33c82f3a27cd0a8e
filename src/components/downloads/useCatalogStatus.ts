import { useStore } from 'zustand';
import { useConnection } from '@/hooks/useConnection';
import { useServices } from '@/hooks/useServices';

export interface CatalogStatus {
  /** Some manifest has been received, however long ago. */
  known: boolean;
  checking: boolean;
  checkedAt: number | null;
  /** Why the server cannot be asked now, and what to do about it. */
  trouble: string | null;
  /** Absent where asking again cannot help. */
  retry?: { label: string; onPress: () => void };
}

export function useCatalogStatus(): CatalogStatus {
  const { packages } = useServices();
  const { manifest, checking, checkedAt, error } = useStore(packages.catalog);
  const { online } = useConnection();
  const status = { known: manifest !== null, checking, checkedAt };
  if (error?.failure === 'noServer') {
    return { ...status, trouble: `${error.message}, so Isogon runs on what is installed.` };
  }
  if (!online) return { ...status, trouble: 'You are offline. Downloads need internet.' };
  return {
    ...status,
    trouble: error && `${error.message}.`,
    retry: { label: 'Check again', onPress: () => void packages.refreshCatalog() },
  };
}
