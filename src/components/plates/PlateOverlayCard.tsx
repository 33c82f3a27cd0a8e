import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { shortPlateName } from '@/services/plates/plateMarks';
import { Button } from '../common/Button';
import { Choice } from '../common/Choice';
import { Glass } from '../common/Glass';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';

// Steps, since a slider is hard to set in turbulence.
const OPACITIES: Record<string, string> = { 25: '25%', 50: '50%', 75: '75%', 100: '100%' };

export function PlateOverlayCard(): ReactNode {
  const { plates, map } = useServices();
  const { onMap, opacityPercent } = useStore(plates.arrangement);
  useEffect(() => void (onMap || map.closeCard()), [map, onMap]);
  if (!onMap) return null;
  return (
    <Glass corner="drawer" role="region" aria-label="Plate on the map" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Text variant="subheading" numberOfLines={1}>
            {shortPlateName(onMap)}
          </Text>
          <Text variant="caption" color="secondary">
            Opacity over the chart
          </Text>
        </View>
        <Button
          look="tinted"
          label="Remove"
          spokenLabel="Remove from the map"
          onPress={() => plates.showOnMap(null)}
        />
        <RoundButton label="Close" onPress={map.closeCard} />
      </View>
      <Choice
        label="Opacity"
        options={OPACITIES}
        value={String(opacityPercent)}
        onChange={(percent) => plates.arrange({ opacityPercent: Number(percent) })}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1, paddingLeft: space.xs },
});
