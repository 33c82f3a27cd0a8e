import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAirport } from '@/hooks/useAirport';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import { useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import type { WeatherReport } from '@/models/weather';
import { closureOf, endIdsOf } from '@/services/runways/closures';
import { plainEndId } from '@/services/runways/readClosure';
import { variationDeg } from '@/utils/magnetic';
import { isReportStale } from '@/utils/weather/age';
import type { Wind } from '@/utils/weather/conditions';
import { decodeMetar } from '@/utils/weather/metar';
import { type RunwayWind, runwayWinds } from '@/utils/weather/runwayWinds';
import { formatWind } from '@/utils/weather/wording';
import { Card } from '../../common/Card';
import { ClosureBadge } from '../../common/ClosureBadge';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';

function WindRow({ wind, mayBeClosed }: { wind: RunwayWind; mayBeClosed: boolean }): ReactNode {
  const { endId, headKt, crossKt, gustCrossKt, isApproximate } = wind;
  const [head, cross, gust] = [headKt, Math.abs(crossKt), gustCrossKt ?? 0].map(Math.round);
  const color = head < 0 ? 'danger' : head > 0 && !mayBeClosed ? 'good' : 'text';
  const side = cross === 0 ? 'cross' : crossKt > 0 ? 'right' : 'left';
  return (
    <View accessible style={styles.row}>
      <Text weight="bold" numeric style={styles.end}>
        {isApproximate ? `${endId}*` : endId}
      </Text>
      <View style={styles.part}>
        <Icon name={head < 0 ? 'arrow-up' : 'arrow-down'} size={15} color={color} />
        <Text variant="detail" weight="medium" color={color} numeric style={styles.words}>
          {`${Math.abs(head)} kt ${head < 0 ? 'tail' : 'head'}`}
        </Text>
      </View>
      <View style={styles.part}>
        <Icon name={crossKt > 0 ? 'arrow-back' : 'arrow-forward'} size={15} color="secondary" />
        <Text variant="detail" weight="medium" numeric style={styles.words}>
          {`${cross}${gust > cross ? `G${gust}` : ''} kt ${side}`}
        </Text>
      </View>
    </View>
  );
}

function whyNoComponents(wind: Wind | null, stale: boolean): string | null {
  if (stale) return 'The report is too old to work out runway winds.';
  if (!wind) return 'The report gives no wind.';
  if (wind.speedKt === 0) return 'The wind is calm.';
  if (wind.fromDeg !== null) return null;
  return `The wind is variable. Allow up to ${wind.gustKt ?? wind.speedKt} kt from any side.`;
}

export function RunwayWinds({
  airport,
  metar,
}: {
  airport: Airport;
  metar: WeatherReport;
}): ReactNode {
  const now = useWeatherNow();
  const details = useAirport(airport.ident);
  const field = details.status === 'ready' ? details.value : null;
  const { closed } = useClosedRunways(field);
  const runways = field?.runways.filter((runway) => !closureOf(closed, runway)?.isCertain) ?? [];
  const doubtfulEndIds = closed.flatMap(({ runway }) => endIdsOf(runway));
  const { wind } = decodeMetar(metar.raw);
  const blowing = { speedKt: 0, gustKt: null, ...wind, fromDeg: wind?.fromDeg ?? 0 };
  const winds = runwayWinds(runways, blowing, variationDeg(airport, now));
  if (winds.length === 0) return null;

  const excuse = whyNoComponents(wind, isReportStale(metar, now));
  const footnote = winds.some(({ isApproximate }) => isApproximate)
    ? ' * Direction taken from the runway’s number.'
    : '';
  return (
    <Card title="Runway winds" icon="flag-outline">
      {!excuse &&
        winds
          .sort((a, b) => Math.round(b.headKt) - Math.round(a.headKt))
          .map((one) => (
            <WindRow
              key={one.endId}
              wind={one}
              mayBeClosed={doubtfulEndIds.includes(plainEndId(one.endId))}
            />
          ))}
      {closed.map((closure) => (
        <View key={closure.name} style={styles.row}>
          <ClosureBadge closure={closure} />
        </View>
      ))}
      <Text variant={excuse ? 'detail' : 'caption'} color="secondary">
        {excuse ??
          `From ${metar.stationId}, ${formatWind(wind)}, true. Left and right are where it blows from.${footnote}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  end: { flex: 2 },
  part: { flex: 5, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
