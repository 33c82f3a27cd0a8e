import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import type { Plate } from '@/models/plates';
import type { ClosedRunway } from '@/services/runways/closures';
import { formatCount } from '@/utils/format';
import { isGeoreferenced } from '@/utils/platePlacement';
import { Badge } from '../../common/Badge';
import { ClosureBadge } from '../../common/ClosureBadge';
import { Emblem } from '../../common/StateView';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { PinButton } from '../PinButton';
import { describePlate } from '../plateWords';

interface PlateRowProps {
  plate: Plate;
  mark: PlateMark;
  /** How many NOTAMs name this plate. */
  notamCount?: number;
  closed?: ClosedRunway[];
  onOpen: (mark: PlateMark) => void;
}

export function PlateRow({
  plate,
  mark,
  notamCount = 0,
  closed = [],
  onOpen,
}: PlateRowProps): ReactNode {
  const isOpen = useStore(
    useServices().plates.arrangement,
    ({ open }) => open?.plateId === plate.id,
  );
  const placed = isGeoreferenced(plate);
  const detail = [placed && 'Shows your position', describePlate(plate)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <Touchable style={[styles.row, styles.opener]} onPress={() => onOpen(mark)}>
        <Emblem
          size={32}
          icon={placed ? 'navigate' : 'document-text'}
          tone={placed ? 'accent' : 'neutral'}
        />
        <View style={styles.words}>
          <Text weight={isOpen ? 'semibold' : 'medium'} color={isOpen ? 'accent' : 'text'}>
            {plate.name}
          </Text>
          {detail !== '' && (
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          )}
          {notamCount + closed.length > 0 && (
            <View style={styles.badges}>
              {closed.map((closure) => (
                <ClosureBadge key={closure.name} closure={closure} />
              ))}
              {notamCount > 0 && (
                <Badge filled tone="caution" label={formatCount(notamCount, 'NOTAM')} />
              )}
            </View>
          )}
        </View>
      </Touchable>
      <PinButton mark={mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1, gap: space.md, paddingLeft: space.lg, paddingVertical: 10 },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
