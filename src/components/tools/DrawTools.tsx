import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { ChartButton } from '../common/RoundButton';
import { Through } from '../common/Through';
import { InkTools } from './ink/InkTools';

export function DrawTools(): ReactNode {
  const { drawings, map } = useServices();
  useBackButton(useCallback(() => map.setDrawing(false), [map]));
  return (
    <Through style={styles.row}>
      <InkTools drawing={drawings.onChart(useSetting('layer'))} />
      <ChartButton
        label="Notepad"
        icon="clipboard-outline"
        onPress={() => drawings.showNotepad(true)}
      />
    </Through>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
});
