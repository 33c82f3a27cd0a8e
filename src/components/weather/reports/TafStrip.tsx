import { type ReactNode, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { HOUR_MS } from '@/constants/units';
import { CATEGORY_FILLS } from '@/constants/weather';
import { useTheme } from '@/hooks/useTheme';
import { formatZulu } from '@/utils/format';
import type { TafPeriod } from '@/utils/weather/taf';
import { Text } from '../../common/Text';

interface TafStripProps {
  periods: TafPeriod[];
  stale: boolean;
  now: number;
}

const LETTER_PT = 9;
const TICK_PT = 36;

/** Neighbors of one category become one block, so that its name has room. */
function joined(periods: TafPeriod[]): TafPeriod[] {
  const blocks: TafPeriod[] = [];
  for (const period of periods) {
    const last = blocks[blocks.length - 1];
    if (last?.category === period.category && last.to === period.from) last.to = period.to;
    else blocks.push({ ...period });
  }
  return blocks;
}

function describe({ isTemporary, category, from, to }: TafPeriod): string {
  return `${isTemporary ? 'at times ' : ''}${category ?? 'unknown'} ${formatZulu(from)} to ${formatZulu(to)}`;
}

/** What is left of a forecast, to scale. Temporary conditions have a row of their own. */
export function TafStrip({ periods, stale, now }: TafStripProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const end = Math.max(...periods.map(({ to }) => to));
  const start = now < end ? Math.max(periods[0].from, now) : periods[0].from;
  const left = periods
    .map((period) => ({ ...period, from: Math.max(period.from, start) }))
    .filter(({ from, to }) => to > from);
  const rows = [false, true]
    .map((temporary) => joined(left.filter(({ isTemporary }) => isTemporary === temporary)))
    .filter((row) => row.length > 0);

  const ptPerMs = width / (end - start);
  const percent = (ms: number): DimensionValue => `${(100 * ms) / (end - start)}%`;
  const stepMs =
    ([1, 2, 3, 6].find((hours) => hours * HOUR_MS * ptPerMs >= TICK_PT) ?? 12) * HOUR_MS;
  const ticks: number[] = [];
  for (let at = Math.ceil(start / stepMs) * stepMs; at < end; at += stepMs) {
    if ((at - start) * ptPerMs > 1.3 * TICK_PT && (end - at) * ptPerMs > TICK_PT / 3)
      ticks.push(at);
  }

  function block({ from, to, category, isTemporary }: TafPeriod, index: number): ReactNode {
    const fill = category && !stale ? CATEGORY_FILLS[category] : null;
    const name = category ?? '?';
    const names = [isTemporary ? `${name} at times` : name, name, name[0]];
    const place = { left: percent(from - start), width: percent(to - from) };
    const look = { backgroundColor: colors[fill ?? 'neutralWash'], borderColor: colors.card };
    return (
      <View key={index} style={[styles.block, place, look]}>
        <Text variant="label" color={fill ? 'onFill' : 'secondary'} allowFontScaling={false}>
          {names.find(({ length }) => length * LETTER_PT <= (to - from) * ptPerMs)}
        </Text>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Forecast: ${rows.flat().map(describe).join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {rows.map((row) => (
        <View key={row[0].text} style={row[0].isTemporary ? styles.temporary : styles.prevailing}>
          {row.map(block)}
        </View>
      ))}
      <View style={styles.ticks}>
        <Text variant="label" color="secondary" allowFontScaling={false}>
          {start === now ? 'Now' : `${formatZulu(start).slice(0, 2)}Z`}
        </Text>
        {ticks.map((at) => (
          <Text
            key={at}
            variant="label"
            weight="medium"
            color="secondary"
            centered
            allowFontScaling={false}
            style={[styles.tick, { left: percent(at - start) }]}
          >
            {`${formatZulu(at).slice(0, 2)}Z`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prevailing: { height: 30 },
  temporary: { height: 22 },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  ticks: { marginTop: 3 },
  tick: { position: 'absolute', width: TICK_PT, marginLeft: -TICK_PT / 2 },
});
