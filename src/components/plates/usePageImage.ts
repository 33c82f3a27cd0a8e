import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import type { Loaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { errorMessage } from '@/utils/errorMessage';
import { useImageDecoder } from '../surface/imageDecoder';

const NOT_AN_IMAGE = 'This page is damaged. Repair its package in Downloads.';
const LOADING = { status: 'loading' } as const;

interface Answer {
  plate: LibraryPlate;
  pageIndex: number;
  page: Loaded<SkImage>;
}

/** One page, decoded. Its 16 MB are freed when another is asked for, so draw it only in a recording. */
export function usePageImage(plate: LibraryPlate | null, pageIndex: number): Loaded<SkImage> {
  const { plateLibrary, packages } = useServices();
  const decodeImage = useImageDecoder();
  const [answer, setAnswer] = useState<Answer | null>(null);

  useEffect(() => {
    if (!plate) return undefined;
    let wanted = true;
    const loading = plateLibrary
      .pageImage(plate, pageIndex)
      .then(async (bytes): Promise<Loaded<SkImage>> => {
        if (!wanted) return LOADING;
        const value = await decodeImage(bytes);
        if (value) return { status: 'ready', value };
        packages.reportDamage(plate.edition);
        throw new Error(NOT_AN_IMAGE);
      })
      .catch((error): Loaded<SkImage> => ({ status: 'failed', message: errorMessage(error) }));
    void loading.then((page) => wanted && setAnswer({ plate, pageIndex, page }));
    return () => {
      wanted = false;
      setAnswer(null);
      void loading.then((page) => page.status === 'ready' && page.value.dispose());
    };
  }, [plateLibrary, packages, decodeImage, plate, pageIndex]);

  return answer?.plate === plate && answer.pageIndex === pageIndex ? answer.page : LOADING;
}
