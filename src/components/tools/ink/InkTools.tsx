import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PEN_LOOKS } from '@/constants/pens';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { PENS, type Pen } from '@/models/drawings';
import type { Drawing } from '@/services/drawings/drawing';
import { Glass } from '../../common/Glass';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Through } from '../../common/Through';
import { Touchable } from '../../common/Touchable';

interface CommandProps {
  label: string;
  spokenLabel?: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
}

function Command({ label, spokenLabel = label, icon, ...press }: CommandProps): ReactNode {
  return (
    <Touchable aria-label={spokenLabel} style={useStyles().cell} {...press}>
      <Icon name={icon} size={17} />
      <Text variant="label" allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

function Swatch({ pen }: { pen: Pen }): ReactNode {
  const styles = useStyles();
  const { drawings } = useServices();
  const chosen = useStore(drawings.store, (state) => state.pen === pen);
  const color = PEN_LOOKS[pen][useTheme().isNight ? 'night' : 'day'];
  return (
    <Touchable
      role="radio"
      aria-label={PEN_LOOKS[pen].name}
      aria-checked={chosen}
      style={styles.cell}
      onPress={() => drawings.choosePen(pen)}
    >
      <View style={[styles.ring, chosen && styles.chosenRing]}>
        <View style={[styles.blot, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

/** Three inks, Undo and Clear, in a row. */
export function InkTools({ drawing }: { drawing: Drawing }): ReactNode {
  const styles = useStyles();
  const hasInk = useStore(drawing.store, ({ strokes }) => strokes.length > 0);
  const wasCleared = useStore(drawing.store, ({ cleared }) => cleared.length > 0);
  return (
    <Through role="toolbar" aria-label="Drawing tools" style={[styles.row, styles.tools]}>
      <Glass corner="round" role="radiogroup" aria-label="Ink" style={styles.row}>
        {PENS.map((pen) => (
          <Swatch key={pen} pen={pen} />
        ))}
      </Glass>
      <Glass corner="round" style={styles.row}>
        <Command
          label="Undo"
          spokenLabel="Undo drawing"
          icon="arrow-undo"
          disabled={!hasInk && !wasCleared}
          onPress={drawing.undo}
        />
        <Command label="Clear" icon="trash" disabled={!hasInk} onPress={drawing.clear} />
      </Glass>
    </Through>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tools: { gap: space.xs },
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2.5, borderRadius: radius.round, borderColor: colors.clear },
  chosenRing: { borderColor: colors.text },
  blot: { width: 26, height: 26, borderRadius: radius.round },
}));
