import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { decodeImage } from '../surface/decodeImage';

const NOT_AN_IMAGE = 'This page is damaged. Repair its package in Downloads.';

/** One page, decoded. Its 16 MB are freed when another is asked for, so draw it only in a recording. */
export function usePageImage(plate: LibraryPlate | null, pageIndex: number): Loaded<SkImage> {
  const { plateLibrary, packages } = useServices();
  const bytes = useLoaded(
    useCallback(
      async () => plate && plateLibrary.pageImage(plate, pageIndex),
      [plateLibrary, plate, pageIndex],
    ),
  );
  const page = useMemo((): Loaded<SkImage> => {
    if (bytes.status !== 'ready') return bytes;
    if (!bytes.value) return { status: 'loading' };
    const value = decodeImage(bytes.value);
    return value ? { status: 'ready', value } : { status: 'failed', message: NOT_AN_IMAGE };
  }, [bytes]);
  useEffect(() => () => void (page.status === 'ready' && page.value.dispose()), [page]);
  const damaged = page.status === 'failed' ? plate?.edition : undefined;
  useEffect(() => damaged && packages.reportDamage(damaged), [packages, damaged]);
  return page;
}
