import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { ALERT_KINDS, type MapAlert } from '@/models/mapAlert';
import { formatCount } from '@/utils/format';
import { Banner } from '../common/Banner';
import { useDeviceAlerts } from '../devices/useDeviceAlerts';
import { useObstacleAlerts } from '../obstacles/useObstacleAlerts';
import { usePermissionAlerts } from '@/hooks/usePermissionAlerts';
import { usePositionAlerts } from './usePositionAlerts';

const byUrgency = (a: MapAlert, b: MapAlert): number =>
  ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind);

/** The most urgent alert, with a count that opens the others. */
export function AlertSlot({
  kinds = ALERT_KINDS,
  style,
}: {
  kinds?: readonly MapAlert['kind'][];
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const raised = [
    ...useDeviceAlerts(),
    ...useObstacleAlerts(),
    ...usePositionAlerts(),
    ...usePermissionAlerts(),
  ];
  const { store, setDismissedAlerts } = useServices().map;
  const dismissed = useStore(store, (state) => state.dismissedAlerts);
  const [showsAll, setShowsAll] = useState(false);

  // An alert that has ended shows again when its condition recurs.
  useEffect(() => {
    const lasting = dismissed.filter((id) => raised.some((alert) => alert.id === id));
    if (lasting.length < dismissed.length) setDismissedAlerts(lasting);
  });

  const alerts = raised
    .filter(({ id, kind }) => kinds.includes(kind) && !dismissed.includes(id))
    .sort(byUrgency);
  const others = alerts.length - 1;
  if (showsAll && others < 1) setShowsAll(false);
  const toggle = {
    label: showsAll ? 'Less' : `+${others}`,
    spokenLabel: showsAll ? 'Show fewer alerts' : `Show ${formatCount(others, 'more alert')}`,
    onPress: () => setShowsAll(!showsAll),
  };

  const banners = (showsAll ? alerts : alerts.slice(0, 1)).map(
    ({ id, tone, message, action, dismissible }, index) => (
      <Banner
        key={id}
        tone={tone}
        message={message}
        actions={[...(action ? [action] : []), ...(index === 0 && others > 0 ? [toggle] : [])]}
        onDismiss={dismissible ? () => setDismissedAlerts([...dismissed, id]) : undefined}
      />
    ),
  );
  return banners.length > 0 && <View style={[styles.stack, style]}>{banners}</View>;
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
