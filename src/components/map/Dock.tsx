import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFlightView } from '@/hooks/useFlightView';
import { useNavigator } from '@/hooks/useNavigator';
import { BarButton } from '../common/BarButton';
import { Glass } from '../common/Glass';

/** While a card has taken its place, the dock shows only Nearest. */
export function Dock({ nearestOnly }: { nearestOnly?: boolean }): ReactNode {
  const { openPage, showPlates } = useNavigator();
  const { sideBySide } = useFlightView();
  return (
    <Glass
      corner={nearestOnly ? 'card' : 'round'}
      role="navigation"
      aria-label="Dock"
      style={!nearestOnly && styles.whole}
    >
      {!nearestOnly && (
        <BarButton leads label="Search" icon="search" onPress={() => openPage('Search')} />
      )}
      <BarButton leads label="Nearest" icon="navigate" onPress={() => openPage('Nearest')} />
      {!nearestOnly && !sideBySide && (
        <BarButton leads label="Plates" icon="document-text" onPress={() => showPlates()} />
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  whole: { flexDirection: 'row', alignSelf: 'flex-start', paddingHorizontal: 6 },
});
