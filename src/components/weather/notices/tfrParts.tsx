import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWeatherNow } from '@/hooks/useWeather';
import type { Notam, TfrArea } from '@/models/weather';
import {
  formatLimits,
  formatPeriod,
  formatStatus,
  formatValidity,
} from '@/utils/weather/noticeWording';
import { isCutOff } from '@/utils/weather/readReport';
import { nextAreaSpan, nextSpan } from '@/utils/weather/schedule';
import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import { Badge } from '../../common/Badge';
import { Text } from '../../common/Text';

export function TfrBadge({ tfr }: { tfr: Notam }): ReactNode {
  const now = useWeatherNow();
  const span = nextSpan(tfr, now);
  if (!span) return <Badge label="Ended" />;
  if (isForDronesOnly(tfr)) return <Badge label="Drones only" />;
  if (!tfr.shape) return null;
  return span.from <= now ? (
    <Badge filled tone="danger" label="Active" />
  ) : (
    <Badge filled tone="caution" label="Upcoming" />
  );
}

const areaName = ({ properties }: TfrArea, index: number): string =>
  properties.name ?? `Area ${index + 1}`;

/** Each area's altitudes, and whether it is active now. Areas that all agree read as one. */
export function TfrAreas({ tfr }: { tfr: Notam }): ReactNode {
  const now = useWeatherNow();
  const rows = (tfr.shape?.features ?? []).map((area, index) => ({
    name: areaName(area, index),
    limits: formatLimits(area.properties),
    status: formatStatus(nextAreaSpan(tfr, area, now), now) + (area.geometry ? '' : ' · Not drawn'),
  }));
  const agree = new Set(rows.map(({ limits, status }) => limits + status)).size === 1;
  return (agree ? rows.slice(0, 1) : rows).map(({ name, limits, status }, index) => (
    <View key={index} accessible>
      <Text variant={agree ? 'subheading' : 'body'} weight="bold">
        {limits}
      </Text>
      <Text variant="detail">{agree ? status : `${name} · ${status}`}</Text>
    </View>
  ));
}

/** The whole schedule, then the notice as issued. */
export function TfrText({ tfr }: { tfr: Notam }): ReactNode {
  const now = useWeatherNow();
  const areas = tfr.shape?.features ?? [];
  const hours = areas.map(
    ({ properties }) =>
      properties.schedule.map((period) => formatPeriod(period, tfr, now)).join('\n') ||
      formatValidity(tfr, now),
  );
  const schedule =
    new Set(hours).size > 1
      ? areas.map((area, index) => `${areaName(area, index)}: ${hours[index]}`).join('\n')
      : hours[0];
  return (
    <>
      <Text variant="detail" weight="semibold">
        {schedule ?? formatValidity(tfr, now)}
      </Text>
      {isCutOff(tfr.text) && (
        <Text variant="detail" weight="semibold" color="caution">
          This text is not whole. Ask Flight Service for the rest.
        </Text>
      )}
      <Text variant="report">{tfr.text.replace(/\s+/g, ' ')}</Text>
    </>
  );
}
