import type { ReactNode } from 'react';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useNavigator } from '@/hooks/useNavigator';
import { BarButton } from './BarButton';

/** On whatever hides the map's dock in flight, so that the best field is always two taps away. */
export function NearestButton({
  onLeave,
  grows,
}: {
  onLeave?: () => void;
  grows?: boolean;
}): ReactNode {
  const { openPage } = useNavigator();
  const isAirborne = useIsAirborne();

  function open(): void {
    onLeave?.();
    openPage('Nearest');
  }

  return (
    isAirborne && <BarButton leads grows={grows} label="Nearest" icon="navigate" onPress={open} />
  );
}
