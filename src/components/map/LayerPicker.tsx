import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CHART_TARGET } from '@/constants/layout';
import { KIND_NAMES } from '@/constants/packageKinds';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { CHART_LAYERS, type ChartLayer } from '@/models/packages';
import { Glass } from '../common/Glass';
import { Hairline, SectionTitle } from '../common/ListGroup';
import { Overlay } from '../common/Overlay';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MAP_OVERLAYS, SettingSwitch } from '../settings/SettingSwitch';

function LayerOption({ layer, onChosen }: { layer: ChartLayer; onChosen: () => void }): ReactNode {
  const styles = useStyles();
  const { settings } = useServices();
  const chosen = useSetting('layer') === layer;
  const installed = usePackagesInUse(layer);
  const holdings =
    installed.length > 1 ? `${installed.length} areas` : (installed[0]?.region ?? 'Not downloaded');

  function choose(): void {
    settings.change({ layer });
    onChosen();
  }

  return (
    <Touchable
      role="radio"
      aria-label={KIND_NAMES[layer]}
      aria-checked={chosen}
      style={[styles.option, chosen && styles.chosen]}
      onPress={choose}
    >
      <Text weight="semibold" color={chosen ? 'onFill' : 'text'}>
        {KIND_NAMES[layer]}
      </Text>
      <Text variant="caption" color={chosen ? 'onFill' : 'secondary'} numberOfLines={1}>
        {holdings}
      </Text>
    </Touchable>
  );
}

export function LayerPicker({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { form } = usePanelLayout();
  const sideways = form === 'sideways';
  return (
    <Overlay label="Layers" clear onClose={onClose}>
      <SafeAreaView style={[styles.anchor, form === 'large' && styles.besideButtons]}>
        <Glass fill="card" style={[styles.card, sideways && styles.wideCard]}>
          <ScrollView contentContainerStyle={sideways && styles.columns}>
            <View style={[styles.section, sideways && styles.column]}>
              <SectionTitle>Chart</SectionTitle>
              <View role="radiogroup" aria-label="Chart" style={styles.options}>
                {CHART_LAYERS.map((layer) => (
                  <LayerOption key={layer} layer={layer} onChosen={onClose} />
                ))}
              </View>
            </View>
            <View style={[styles.section, sideways && styles.column]}>
              <SectionTitle>Show on the chart</SectionTitle>
              {MAP_OVERLAYS.map((name, index) => (
                <View key={name}>
                  {index > 0 && <Hairline />}
                  <SettingSwitch name={name} />
                </View>
              ))}
            </View>
          </ScrollView>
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
    padding: space.md,
    pointerEvents: 'box-none',
  },
  besideButtons: {
    justifyContent: 'flex-start',
    paddingTop: space.lg,
    paddingRight: CHART_TARGET + space.xl,
  },
  card: { width: 320, maxWidth: '100%', flexShrink: 1 },
  wideCard: { width: 620 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  section: { paddingTop: space.lg, paddingBottom: space.xs },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: CHART_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.neutralWash,
  },
  chosen: { backgroundColor: colors.accentFill },
}));
