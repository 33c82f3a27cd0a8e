import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useWeatherNow } from '@/hooks/useWeather';
import type { WeatherReport } from '@/models/weather';
import { agesFrom, hasExpired, isReportStale } from '@/utils/weather/age';
import { decodeTaf } from '@/utils/weather/taf';
import { formatWhen } from '@/utils/weather/wording';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { AgeLine } from '../AgeLine';
import { CategoryBadge } from './CategoryBadge';
import { LaterCutOff } from './LaterCutOff';
import { TafStrip } from './TafStrip';

interface TafViewProps {
  report: WeatherReport;
  startsOpen?: boolean;
}

/** The strip, with the text of each period a tap away. */
export function TafView({ report, startsOpen = false }: TafViewProps): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  const now = useWeatherNow();
  const periods = useMemo(() => decodeTaf(report), [report]);
  const stale = isReportStale(report, now);
  const { raw, observedAt, valid, stationId, source } = report;
  const remarks = periods.length === 0 ? raw : /\sRMK[^]*/.exec(raw)?.[0].trim();
  const issued = `Issued ${formatWhen(Date.parse(observedAt), now)}`;

  return (
    <View style={styles.taf}>
      <Touchable
        aria-label={`TAF text for ${stationId}`}
        aria-expanded={open}
        style={styles.header}
        onPress={() => setOpen(!open)}
      >
        <Text variant="detail" weight="semibold">
          {`${stationId} TAF`}
        </Text>
        <Text variant="caption" color="secondary" style={styles.fill}>
          {valid ? `${issued}, valid to ${formatWhen(Date.parse(valid.to), now)}` : issued}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={17} color="secondary" />
      </Touchable>
      {periods.length > 0 && <TafStrip periods={periods} stale={stale} now={now} />}
      {open &&
        periods.map(({ text, category }, index) => (
          <View key={index} style={styles.period}>
            <CategoryBadge category={category} stale={stale} />
            <Text variant="report" style={styles.words}>
              {text}
            </Text>
          </View>
        ))}
      {remarks && (open || periods.length === 0) && <Text variant="report">{remarks}</Text>}
      <AgeLine
        event="Confirmed"
        at={agesFrom(report)}
        source={source}
        expired={hasExpired(report, now)}
      />
      <LaterCutOff report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  taf: { gap: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
  fill: { flex: 1 },
  period: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, paddingTop: 2 },
});
