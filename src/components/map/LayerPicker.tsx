import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { Dimmer } from '../common/Dimmer';
import { Glass } from '../common/Glass';
import { NearestButton } from '../common/NearestButton';
import { Overlay } from '../common/Overlay';
import { Text, TextScaleLimit } from '../common/Text';
import { AppearanceChoice, DimmerChoice } from '../settings/NightChoices';
import { ChartChoices, OverlaySwitches } from './LayerTiles';

/** Night comes first, so that it never needs a scroll. */
export function LayerPicker({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { form, margin } = usePanelLayout();
  const sideways = form === 'sideways';
  const sections = {
    Appearance: (
      <View style={styles.firstRow}>
        <AppearanceChoice style={[styles.choice, styles.fill]} />
        <NearestButton onLeave={onClose} />
      </View>
    ),
    'Night dimmer': <DimmerChoice style={styles.choice} />,
    Chart: <ChartChoices onChosen={onClose} />,
    'Show on the chart': <OverlaySwitches />,
  };
  return (
    <Overlay label="Layers" clear onClose={onClose}>
      <SafeAreaView style={[styles.anchor, { padding: margin }]}>
        <Glass fill="card" style={[styles.card, sideways && styles.wideCard]}>
          <TextScaleLimit value={1.2}>
            <ScrollView contentContainerStyle={[styles.sections, sideways && styles.columns]}>
              {Object.entries(sections).map(([title, controls]) => (
                <View key={title} style={[styles.section, sideways && styles.half]}>
                  <Text variant="caption" weight="semibold" color="secondary" role="heading">
                    {title}
                  </Text>
                  {controls}
                </View>
              ))}
            </ScrollView>
          </TextScaleLimit>
          <Dimmer corner="panel" />
        </Glass>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  anchor: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  card: { width: 380, maxWidth: '100%', flexShrink: 1 },
  wideCard: { width: 720 },
  sections: { padding: space.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  section: { gap: space.xs, padding: 6 },
  firstRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  half: { width: '50%' },
  choice: { padding: 2, borderWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}));
