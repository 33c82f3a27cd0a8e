import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useWeatherNow } from '@/hooks/useWeather';
import type { HeldNotam } from '@/services/weather/heldNotam';
import { notamBody } from '@/utils/weather/notamGroups';
import { nextSpan } from '@/utils/weather/schedule';
import { ringBounds, ringsOf } from '@/utils/weather/tfrAreas';
import { formatExtent, formatStatus, tfrTitle } from '@/utils/weather/wording';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { AgeLine } from '../AgeLine';
import { TfrBadge, TfrText } from './tfrParts';

const PREVIEW_LENGTH = 200;
/** Most national notices open alike, and differ only after these words. */
const STOCK_OPENING = /^(?:(?:SECURITY|SPECIAL|INSTRUCTIONS|\(SSI\)|FOR)[\s.,]+)+/;

/** A tap shows it on the map, or opens its text when it has no shape. */
export function TfrRow({ tfr, away }: { tfr: HeldNotam; away?: string }): ReactNode {
  const { map } = useServices();
  const { showMap } = useNavigator();
  const [open, setOpen] = useState(false);
  const now = useWeatherNow();

  function showOnMap(): void {
    showMap();
    map.focusOn({ bounds: ringBounds(ringsOf(tfr).flat()) });
    map.openCard({ kind: 'tfr', id: tfr.id });
  }

  return (
    <View>
      <Touchable
        aria-expanded={tfr.shape ? undefined : open}
        style={styles.row}
        onPress={tfr.shape ? showOnMap : () => setOpen(!open)}
      >
        <View style={styles.words}>
          <View style={styles.header}>
            <Text weight="semibold" style={styles.title}>
              {tfrTitle(tfr)}
            </Text>
            {tfr.shape && <TfrBadge tfr={tfr} />}
          </View>
          {tfr.shape ? (
            <>
              <Text variant="detail">{`${away} · ${formatExtent(tfr)}`}</Text>
              <Text variant="detail">{formatStatus(nextSpan(tfr, now), now)}</Text>
            </>
          ) : (
            <Text variant="caption" numberOfLines={2}>
              {notamBody(tfr).replace(STOCK_OPENING, '').slice(0, PREVIEW_LENGTH)}
            </Text>
          )}
          <AgeLine event={`${tfr.id} · Confirmed`} at={tfr.confirmedAt} source={tfr.source} />
        </View>
        <Icon
          name={tfr.shape ? 'chevron-forward' : open ? 'chevron-up' : 'chevron-down'}
          size={17}
          color="secondary"
        />
      </Touchable>
      {open && (
        <View style={styles.text}>
          <TfrText tfr={tfr} />
        </View>
      )}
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
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  title: { flex: 1 },
  text: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
