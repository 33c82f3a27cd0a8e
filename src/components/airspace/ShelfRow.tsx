import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import { contactOf } from '@/services/airspace/contact';
import type { Shelf } from '@/services/airspace/stack';
import { hoursWords, otherName, shelfWords } from '@/services/airspace/words';
import { dotted, formatMhz } from '@/utils/format';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ShelfBlock } from './ShelfBlock';

const SWATCH = { x: 1, y: 3, width: 16, height: 16 };

interface ShelfRowProps {
  shelf: Shelf;
  place: LatLon;
  isChosen: boolean;
  onPress?: () => void;
}

export function ShelfRow({
  shelf,
  place: { lat, lon },
  isChosen,
  onPress,
}: ShelfRowProps): ReactNode {
  const styles = useStyles();
  const { airports, clock } = useServices();
  const loaded = useLoaded(
    useCallback(() => {
      const from = { lat, lon, altitudeFtMsl: shelf.floor.feet };
      return contactOf(shelf, from, airports.details, clock.now());
    }, [airports, clock, shelf, lat, lon]),
  );
  const contact = loaded.status === 'ready' ? loaded.value : null;
  const content = (
    <>
      <Svg width={18} height={22}>
        <ShelfBlock kind={shelf.kind} box={SWATCH} cornerRadius={4} isChosen={isChosen} />
      </Svg>
      <View style={styles.words}>
        <Text weight="semibold">{shelfWords(shelf)}</Text>
        {contact && (
          <Text variant="detail">
            {contact.name}
            {contact.mhz !== null && (
              <Text variant="detail" weight="bold" color="accent" numeric>
                {` ${formatMhz(contact.mhz)}`}
              </Text>
            )}
            {shelf.agencyMhz !== null && ' (nearest frequency)'}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {dotted(otherName(shelf), hoursWords(shelf), shelf.remarks)}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      accessibilityHint="Outlines it on the map"
      style={[styles.row, isChosen && styles.chosen]}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: -space.xs,
    padding: 6,
    borderRadius: radius.row,
  },
  chosen: { backgroundColor: colors.accentWash },
  words: { flex: 1 },
}));
