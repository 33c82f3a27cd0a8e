import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMapBesidePlates } from '@/hooks/useFlightView';

interface FlightPanesProps {
  map: ReactNode;
  plates: ReactNode;
  platesChosen: boolean;
}

/** The two tabs on a tablet, where they can share the screen. */
export function FlightPanes({ map, plates, platesChosen }: FlightPanesProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const split = useMapBesidePlates() && platesChosen;
  const [mapShare, plateShare] =
    width > height ? [styles.left, styles.right] : [styles.upper, styles.lower];
  return (
    <View style={styles.fill}>
      <View style={[styles.pane, split && mapShare, !platesChosen && styles.onTop]}>{map}</View>
      <View style={[styles.pane, split && plateShare]}>{plates}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pane: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  onTop: { zIndex: 1 },
  left: { right: '50%' },
  right: { left: '50%' },
  upper: { bottom: '62%' },
  lower: { top: '38%' },
});
