import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { agesFrom } from '@/utils/weather/age';
import { decodePirep } from '@/utils/weather/pirep';
import { pirepSummary, pirepTitle } from '@/utils/weather/pirepSummary';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { CardFrame } from '../common/CardFrame';
import { Text } from '../common/Text';
import { AgeLine } from './AgeLine';

/** `id` is a `reportKey`. */
export function PirepCard({ id }: { id: string }): ReactNode {
  const { map, weather } = useServices();
  const { openPage } = useNavigator();
  const report = useStore(weather.reportStore, (reports) => reports.get(id));
  if (!report)
    return (
      <Banner tone="caution" message="This report is no longer held" onDismiss={map.closeCard} />
    );

  const pirep = decodePirep(report.raw);
  return (
    <CardFrame
      label="Pilot report"
      title={pirepTitle(pirep)}
      badge={pirep.isUrgent && <Badge filled tone="danger" label="Urgent" />}
      actions={[
        {
          label: 'PIREP list',
          icon: 'list',
          onPress: () => openPage('Weather', { tab: 'pireps' }),
        },
      ]}
      more={<Text variant="report">{report.raw}</Text>}
      onClose={map.closeCard}
    >
      <Text weight="bold">{pirepSummary(pirep) || report.raw}</Text>
      <AgeLine event="Observed" at={agesFrom(report)} source={report.source} />
    </CardFrame>
  );
}
