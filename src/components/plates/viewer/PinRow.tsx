import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { radius, space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import { AS_OPENED } from '@/services/plates/pageViews';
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
}

function Pager({ plate, pageIndex }: ShownPage): ReactNode {
  const { views } = useServices().plates;
  const arrow = (label: string, icon: IconName, to: number): ReactNode => (
    <Touchable
      aria-label={label}
      disabled={!plate.pages[to]}
      hitSlop={space.xs}
      style={styles.arrow}
      onPress={() => views.change(plate, { pageIndex: to, ...AS_OPENED })}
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

function Pins({ pins, openId }: { pins: PlateMark[]; openId: string }): ReactNode {
  const { plates } = useServices();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle: number | undefined = middles[openId];
  useEffect(() => {
    if (middle !== undefined) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <Glass corner="round" style={styles.shrinks}>
      <ScrollView
        ref={scroller}
        horizontal
        role="group"
        aria-label="Pinned plates"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pins}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {pins.map((pin, index) => (
          <View
            // With its place in the key, a pin that moves up the row is measured again.
            key={`${index} ${pin.plateId}`}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [pin.plateId]: layout.x + layout.width / 2 }))
            }
          >
            <Chip
              label={shortPlateName(pin)}
              selected={pin.plateId === openId}
              onPress={() => pin.plateId !== openId && plates.open(pin)}
            />
          </View>
        ))}
      </ScrollView>
    </Glass>
  );
}

/** The pinned plates, scrolled to the open one, and the way through this plate's pages. */
export function PinRow({ mark, shown }: PinRowProps): ReactNode {
  const pins = useStore(useServices().plates.arrangement, (arrangement) => arrangement.pins);
  return (
    <Through style={styles.row}>
      {pins.length > 0 && <Pins pins={pins} openId={mark.plateId} />}
      {shown && shown.plate.pages.length > 1 && <Pager {...shown} />}
    </Through>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1, marginBottom: space.xs },
  scroller: { borderRadius: radius.round },
  pins: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  pager: { marginLeft: 'auto', marginBottom: space.xs },
  arrow: { alignItems: 'center', justifyContent: 'center' },
});
