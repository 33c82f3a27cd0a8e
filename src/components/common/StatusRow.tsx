import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '@/constants/layout';
import { useControlBox } from './ControlLayer';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Through } from './Through';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { ChipWatchContext, useChipOverflow } from './useChipOverflow';

interface StatusRowProps {
  /** Stands before the others, and is never folded away. */
  lead: ReactNode;
  children: ReactNode;
}

/**
 * Chips over a chart, in one row, with the first always in sight. Those that do not fit fold behind
 * a button in the color of the gravest.
 */
export function StatusRow({ lead, children }: StatusRowProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const { hidden, watch, row } = useChipOverflow();
  const overflows = hidden !== null;
  const warning = !unfolded && (hidden === 'danger' || hidden === 'caution') ? TONES[hidden] : null;
  if (unfolded && !overflows) setUnfolded(false);
  return (
    <Through role="group" aria-label="Status" style={styles.row} {...useControlBox()}>
      {lead}
      <Through style={[styles.window, !unfolded && styles.folded]}>
        <Through style={styles.chips} {...row}>
          <ChipWatchContext value={watch}>{children}</ChipWatchContext>
        </Through>
      </Through>
      {overflows && (
        <Touchable
          aria-label="All status chips"
          aria-expanded={unfolded}
          style={styles.more}
          onPress={() => setUnfolded(!unfolded)}
        >
          <Glass corner="round" fill={warning?.fill} style={styles.morePill}>
            <Icon
              name={unfolded ? 'chevron-up' : 'ellipsis-horizontal'}
              size={18}
              color={warning?.onFill}
            />
          </Glass>
        </Touchable>
      )}
    </Through>
  );
}

const GAP = 6;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'flex-start',
    alignSelf: 'flex-start',
    gap: GAP,
    maxWidth: '100%',
  },
  window: { flexShrink: 1 },
  folded: { maxHeight: TARGET, overflow: 'hidden' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  more: { justifyContent: 'center' },
  morePill: { height: 30, alignItems: 'center', justifyContent: 'center' },
});
