import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LAYER_NAMES } from '@/constants/packageKinds';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { MAP_LAYERS, type MapLayer } from '@/models/packages';
import type { SwitchSetting } from '@/models/settings';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { OverlayGroup, OverlayLabel } from '../settings/overlays';

const HALF_GAP = 2.5;
// More tiles than this fit the narrowest phone only with their letters set closer.
const ROOMY_ROW = 4;

function ChartTile({ layer, onChosen }: { layer: MapLayer; onChosen: () => void }): ReactNode {
  const styles = useStyles();
  const { settings } = useServices();
  const chosen = useSetting('layer') === layer;
  const installed = usePackagesInUse(layer === 'aeronautical' ? 'database' : layer);
  const holdings =
    installed.length > 1 ? `${installed.length} areas` : (installed[0]?.region ?? 'Not installed');

  function choose(): void {
    settings.change({ layer });
    onChosen();
  }

  return (
    <View style={styles.third}>
      <Touchable
        role="radio"
        aria-label={LAYER_NAMES[layer]}
        aria-checked={chosen}
        style={[styles.tile, chosen && styles.chosen]}
        onPress={choose}
      >
        <Text variant="detail" weight="semibold" color={chosen ? 'onFill' : 'text'} centered>
          {LAYER_NAMES[layer]}
        </Text>
        <Text
          variant="label"
          weight="regular"
          color={chosen ? 'onFill' : 'secondary'}
          numberOfLines={1}
        >
          {holdings}
        </Text>
      </Touchable>
    </View>
  );
}

interface OverlayTileProps extends OverlayLabel {
  name: SwitchSetting;
  isCrowded: boolean;
}

function OverlayTile({ name, title, icon, isCrowded }: OverlayTileProps): ReactNode {
  const styles = useStyles();
  const { settings } = useServices();
  const on = useSetting(name);
  const color = on ? 'accent' : 'secondary';
  return (
    <View style={styles.cell}>
      <Touchable
        role="switch"
        aria-label={title}
        aria-checked={on}
        style={[styles.tile, on && styles.on]}
        onPress={() => settings.change({ [name]: !on })}
      >
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" color={color} centered style={isCrowded && styles.tight}>
          {title}
        </Text>
      </Touchable>
    </View>
  );
}

export function ChartChoices({ onChosen }: { onChosen: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Chart" style={styles.grid}>
      {MAP_LAYERS.map((layer) => (
        <ChartTile key={layer} layer={layer} onChosen={onChosen} />
      ))}
      <View style={[styles.third, styles.credit]}>
        <Text variant="label" weight="regular" color="secondary" centered>
          Shores © OpenStreetMap
        </Text>
      </View>
    </View>
  );
}

export function OverlaySwitches({ group }: { group: OverlayGroup }): ReactNode {
  return (
    <View style={useStyles().grid}>
      {Object.entries(group).map(([name, label], _, row) => (
        <OverlayTile
          key={name}
          name={name as SwitchSetting}
          isCrowded={row.length > ROOMY_ROW}
          {...label}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  third: { width: '33.33%', padding: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  tight: { letterSpacing: -0.2 },
  credit: { justifyContent: 'center' },
  tile: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.clear,
    backgroundColor: colors.neutralWash,
  },
  chosen: { backgroundColor: colors.accentFill },
  on: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
