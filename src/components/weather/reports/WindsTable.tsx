import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAirport } from '@/hooks/useAirport';
import { useWeatherNow } from '@/hooks/useWeather';
import type { WeatherReport } from '@/models/weather';
import { DASH, formatBearing, formatWhole, formatZulu } from '@/utils/format';
import { agesFrom, hasExpired } from '@/utils/weather/age';
import { decodeWinds, isModelForecast, type WindAloft } from '@/utils/weather/windsAloft';
import { formatCelsius, formatWhen } from '@/utils/weather/wording';
import { Hairline } from '../../common/ListGroup';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';

/** More would not fit a small phone. */
const MAX_COLUMNS = 2;

/** With the day when that is a later one, so that tomorrow's hours are not taken for today's. */
function hoursOf({ valid }: WeatherReport, now: number): string {
  if (!valid) return DASH;
  const from = Date.parse(valid.from);
  return `${formatWhen(from, Math.min(from, now)).slice(0, -1)}–${formatZulu(valid.to)}`;
}

function WindCell({ wind }: { wind: WindAloft | undefined }): ReactNode {
  const words =
    wind && (wind.fromDeg === null ? 'Light' : `${formatBearing(wind.fromDeg)} ${wind.speedKt}`);
  return (
    <View style={styles.cell}>
      <Text variant="detail" weight="semibold" numeric style={styles.wind}>
        {words ?? DASH}
      </Text>
      {wind && wind.temperatureC !== null && (
        <Text variant="caption" color="secondary" numeric>
          {formatCelsius(wind.temperatureC)}
        </Text>
      )}
    </View>
  );
}

/** One station's forecasts, the soonest first. */
export function WindsTable({ forecasts }: { forecasts: WeatherReport[] }): ReactNode {
  const now = useWeatherNow();
  const [first] = forecasts;
  const station = useAirport(first.stationId);
  // A model also has winds for levels under the ground.
  const groundFt = (station.status === 'ready' && station.value?.elevationFt) || 0;
  const shown = forecasts.slice(0, MAX_COLUMNS);
  const columns = shown.map(({ raw }) => decodeWinds(raw));
  const altitudes = [...new Set(columns.flat().map(({ altitudeFt }) => altitudeFt))]
    .filter((feet) => feet > groundFt)
    .sort((a, b) => a - b);
  const origin = isModelForecast(first)
    ? `GFS model forecast, run ${formatWhen(Date.parse(first.observedAt), now)}.`
    : 'Forecast.';

  return (
    <View style={styles.table}>
      <View style={styles.age}>
        <AgeLine
          event="Confirmed"
          at={agesFrom(first)}
          source={first.source}
          expired={hasExpired(first, now)}
        />
      </View>
      <View style={styles.row}>
        {['Feet MSL', ...shown.map((forecast) => hoursOf(forecast, now))].map((heading, index) => (
          <Text
            key={index}
            variant="caption"
            color="secondary"
            style={index === 0 ? styles.altitude : styles.heading}
          >
            {heading}
          </Text>
        ))}
      </View>
      {altitudes.map((feet) => (
        <View key={feet} style={styles.table}>
          <Hairline inset={0} />
          <View accessible style={styles.row}>
            <Text variant="detail" numeric style={styles.altitude}>
              {formatWhole(feet)}
            </Text>
            {columns.map((winds, index) => (
              <WindCell key={index} wind={winds.find(({ altitudeFt }) => altitudeFt === feet)} />
            ))}
          </View>
        </View>
      ))}
      {altitudes.length === 0 && <Text variant="report">{first.raw}</Text>}
      <Text variant="caption" color="secondary" style={styles.note}>
        {`${origin} Degrees true and knots.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  altitude: { flex: 1 },
  heading: { flex: 2 },
  cell: { flex: 2, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  wind: { minWidth: 70 },
  age: { marginTop: -space.xs, marginBottom: space.xs },
  note: { marginTop: space.xs },
});
