import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { Chip } from '../common/Chip';

/** Says why the glide ring is missing or cut short, while it is switched on. */
export function GlideChip(): ReactNode {
  const { glide } = useServices();
  const { openPage } = useNavigator();
  const status = useStore(glide.store, (state) => state.status);
  const isCutShort = useStore(glide.ringStore, ({ ring }) => ring?.isCutShort ?? false);
  if (!useSetting('showGlideRing')) return null;
  if (status === 'noFigures') {
    return <Chip overChart label="Glide: figures needed" onPress={() => openPage('Aircraft')} />;
  }
  if (status === 'noAltitude') return <Chip overChart label="Glide: no altitude" />;
  return (
    isCutShort && (
      <Chip overChart label="Glide: terrain unknown" onPress={() => openPage('Downloads')} />
    )
  );
}
