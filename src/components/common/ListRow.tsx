import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useTheme } from '@/hooks/useTheme';
import { Chevron } from './Chevron';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface RowLabelProps {
  title: string;
  detail?: string;
  /** At the right, or under the title where both do not fit. */
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
}

interface ListRowProps extends RowLabelProps {
  /** Takes the chevron's place. */
  accessory?: ReactNode;
  onPress?: () => void;
}

interface SwitchRowProps extends RowLabelProps {
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

interface OptionRowProps extends RowLabelProps {
  chosen: boolean;
  onPress: () => void;
}

function RowLabel({ title, detail, value, icon, iconTone = 'accent' }: RowLabelProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, onFill } = TONES[iconTone];
  return (
    <>
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors[fill] }]}>
          <Icon name={icon} size={17} color={onFill} />
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="row">{title}</Text>
          {detail && (
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {value && (
          <Text variant="row" color="secondary" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

export function ListRow({ accessory, onPress, ...label }: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <RowLabel {...label} />
      {accessory ?? (onPress && <Chevron />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** The whole row is the switch, since a system switch alone is too small to hit in turbulence. */
export function SwitchRow({ on, onChange, disabled, ...label }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label.title}
      aria-checked={on}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!on)}
    >
      <RowLabel {...label} />
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

export function OptionRow({ chosen, onPress, ...label }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label.title}
      aria-checked={chosen}
      style={useStyles().row}
      onPress={onPress}
    >
      <RowLabel {...label} />
      {chosen && <Icon name="checkmark" size={22} color="accent" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
  },
  iconTile: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  value: { flexShrink: 1 },
  track: { width: 50, padding: 2, borderRadius: radius.round, backgroundColor: colors.switchOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  knob: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
    boxShadow: shadow.low,
  },
}));
