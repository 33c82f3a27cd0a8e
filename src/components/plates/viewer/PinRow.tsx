import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import { shortPlateName } from '@/services/plates/plateMarks';
import { Chip } from '../../common/Chip';
import { Glass } from '../../common/Glass';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Through } from '../../common/Through';
import { Touchable } from '../../common/Touchable';
import type { ShownPage } from './shownPage';

interface PinRowProps {
  mark: PlateMark;
  shown: ShownPage | null;
  inOneRow: boolean;
}

function Pager({ plate, pageIndex }: ShownPage): ReactNode {
  const { views } = useServices().plates;
  const arrow = (label: string, icon: IconName, to: number): ReactNode => (
    <Touchable
      aria-label={label}
      disabled={!plate.pages[to]}
      hitSlop={space.xs}
      style={styles.arrow}
      onPress={() => views.change(plate, { pageIndex: to, zoomed: null })}
    >
      <Icon name={icon} color="accent" />
    </Touchable>
  );
  return (
    <Glass corner="round" style={[styles.row, styles.pager]}>
      {arrow('Previous page', 'chevron-back', pageIndex - 1)}
      <Text variant="detail" weight="semibold" numeric>
        {pageIndex + 1} of {plate.pages.length}
      </Text>
      {arrow('Next page', 'chevron-forward', pageIndex + 1)}
    </Glass>
  );
}

/** The pinned plates, and the way through this plate's pages. */
export function PinRow({ mark, shown, inOneRow }: PinRowProps): ReactNode {
  const { plates } = useServices();
  const pins = useStore(plates.arrangement, (arrangement) => arrangement.pins);
  return (
    <Through style={inOneRow ? styles.row : styles.column}>
      {pins.length > 0 && (
        <ScrollView
          horizontal={inOneRow}
          role="group"
          aria-label="Pinned plates"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.pins, !inOneRow && styles.wrapped]}
        >
          {pins.map((pin) => (
            <Chip
              key={pin.plateId}
              overChart
              label={shortPlateName(pin)}
              selected={pin.plateId === mark.plateId}
              onPress={() => pin.plateId !== mark.plateId && plates.open(pin)}
            />
          ))}
        </ScrollView>
      )}
      {shown && shown.plate.pages.length > 1 && <Pager {...shown} />}
    </Through>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  column: { flexShrink: 1 },
  pins: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, padding: space.xs },
  wrapped: { flexWrap: 'wrap' },
  pager: { flexGrow: 0, alignSelf: 'center', marginVertical: space.xs },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
