import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '@/constants/layout';
import { useControlBox } from './ControlLayer';
import { Glass } from './Glass';
import { Icon } from './Icon';
import { Through } from './Through';
import { Touchable } from './Touchable';

interface StatusRowProps {
  /** Stands before the others, and is never folded away. */
  lead: ReactNode;
  children: ReactNode;
}

/** Chips over a chart, in one row. The first is always in sight, and a button unfolds any overflow. */
export function StatusRow({ lead, children }: StatusRowProps): ReactNode {
  const [overflows, setOverflows] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  if (unfolded && !overflows) setUnfolded(false);
  return (
    <Through role="group" aria-label="Status" style={styles.row} {...useControlBox()}>
      {lead}
      <Through style={[styles.window, !unfolded && styles.folded]}>
        <Through
          style={styles.chips}
          onLayout={({ nativeEvent }) => setOverflows(nativeEvent.layout.height > 1.5 * TARGET)}
        >
          {children}
        </Through>
      </Through>
      {overflows && (
        <Touchable
          aria-label="All status chips"
          aria-expanded={unfolded}
          style={styles.more}
          onPress={() => setUnfolded(!unfolded)}
        >
          <Glass corner="round" style={styles.morePill}>
            <Icon name={unfolded ? 'chevron-up' : 'ellipsis-horizontal'} size={18} />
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
