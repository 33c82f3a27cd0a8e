import { useState, type ReactNode } from 'react';
import { ALERT_KINDS, type MapAlert } from '@/models/mapAlert';
import { formatCount } from '@/utils/format';
import { Banner } from '../common/Banner';
import { useDeviceAlerts } from '../devices/useDeviceAlerts';
import { useObstacleAlerts } from '../obstacles/useObstacleAlerts';
import { usePermissionAlerts } from '../setup/usePermissionAlerts';
import { usePositionAlerts } from './usePositionAlerts';

const byUrgency = (a: MapAlert, b: MapAlert): number =>
  ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind);

/** The most urgent alert, with a count that opens the others. */
export function AlertSlot({
  kinds = ALERT_KINDS,
}: {
  kinds?: readonly MapAlert['kind'][];
}): ReactNode {
  const raised = [
    ...useDeviceAlerts(),
    ...useObstacleAlerts(),
    ...usePositionAlerts(),
    ...usePermissionAlerts(),
  ].filter(({ kind }) => kinds.includes(kind));
  const [dismissed, setDismissed] = useState<string[]>([]);
  const [showsAll, setShowsAll] = useState(false);

  const stillDismissed = dismissed.filter((id) => raised.some((alert) => alert.id === id));
  if (stillDismissed.length < dismissed.length) setDismissed(stillDismissed);

  const alerts = raised.filter(({ id }) => !dismissed.includes(id)).sort(byUrgency);
  const others = alerts.length - 1;
  if (showsAll && others < 1) setShowsAll(false);
  const toggle = {
    label: showsAll ? 'Less' : `+${others}`,
    spokenLabel: showsAll ? 'Show fewer alerts' : `Show ${formatCount(others, 'more alert')}`,
    onPress: () => setShowsAll(!showsAll),
  };

  return (showsAll ? alerts : alerts.slice(0, 1)).map(
    ({ id, tone, message, action, dismissible }, index) => (
      <Banner
        key={id}
        tone={tone}
        message={message}
        actions={[...(action ? [action] : []), ...(index === 0 && others > 0 ? [toggle] : [])]}
        onDismiss={dismissible ? () => setDismissed([...dismissed, id]) : undefined}
      />
    ),
  );
}
