import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { MapCardRef, MapFocus } from '@/services/map/mapService';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

interface NoticeRowProps {
  title: string;
  /** Before the title. */
  mark?: ReactNode;
  /** At the right of it. */
  badge?: ReactNode;
  /** Null for one that cannot be drawn. */
  onMap: { focus: MapFocus; card: MapCardRef } | null;
  /** What a tap opens in the map's place. */
  text: ReactNode;
  children: ReactNode;
}

/** A tap shows it on the map, or opens its text when it has no place there. */
export function NoticeRow({
  title,
  mark,
  badge,
  onMap,
  text,
  children,
}: NoticeRowProps): ReactNode {
  const { map } = useServices();
  const { showMap } = useNavigator();
  const [open, setOpen] = useState(false);

  function press(): void {
    if (!onMap) return setOpen(!open);
    showMap();
    map.focusOn(onMap.focus);
    map.openCard(onMap.card);
  }

  return (
    <View>
      <Touchable aria-expanded={onMap ? undefined : open} style={styles.row} onPress={press}>
        <View style={styles.words}>
          <View style={styles.header}>
            {mark}
            <Text weight="semibold" style={styles.title}>
              {title}
            </Text>
            {badge}
          </View>
          {children}
        </View>
        <Icon
          name={onMap ? 'chevron-forward' : open ? 'chevron-up' : 'chevron-down'}
          size={17}
          color="secondary"
        />
      </Touchable>
      {open && !onMap && <View style={styles.text}>{text}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    padding: space.md,
  },
  words: { flex: 1, gap: 3 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  text: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
