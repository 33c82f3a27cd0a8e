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
import { OVERLAYS } from '../settings/overlays';
import { ChartChoices, OverlaySwitches } from './LayerTiles';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().section}>
      <Text variant="caption" weight="semibold" color="secondary" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Night comes first, so that it never needs a scroll. */
export function LayerPicker({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { form, margin } = usePanelLayout();
  const sideways = form === 'sideways';
  const half = sideways && styles.half;
  return (
    <Overlay label="Layers" clear onClose={onClose}>
      <SafeAreaView style={[styles.anchor, { padding: margin }]}>
        <Glass fill="card" style={[styles.card, sideways && styles.wideCard]}>
          <TextScaleLimit value={1.2}>
            <ScrollView contentContainerStyle={[styles.sections, sideways && styles.columns]}>
              <View style={half}>
                <Section title="Appearance">
                  <View style={styles.firstRow}>
                    <AppearanceChoice style={[styles.choice, styles.fill]} />
                    <NearestButton onLeave={onClose} />
                  </View>
                </Section>
              </View>
              <View style={half}>
                <Section title="Night dimmer">
                  <DimmerChoice style={styles.choice} />
                </Section>
              </View>
              <View style={[half, sideways && styles.tiles]}>
                <Section title="Chart">
                  <ChartChoices onChosen={onClose} />
                </Section>
              </View>
              <View style={[half, sideways && styles.tiles]}>
                {Object.entries(OVERLAYS).map(([title, group]) => (
                  <Section key={title} title={title}>
                    <OverlaySwitches group={group} />
                  </Section>
                ))}
              </View>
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
  section: { gap: space.xs, paddingHorizontal: 6, paddingVertical: space.xs },
  firstRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  half: { width: '50%' },
  // Where half is too narrow for a row of tiles, each takes the whole width.
  tiles: { flexGrow: 1, minWidth: 280 },
  choice: { padding: 2, borderWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}));
