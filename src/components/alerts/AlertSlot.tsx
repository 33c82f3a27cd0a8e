import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { AlertLead } from '@/services/alerts/rule';
import { formatCount } from '@/utils/format';
import { BannerView } from '../common/Banner';

interface AlertSlotProps {
  withNotices?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The most urgent alert, with a count that opens the others. */
export function AlertSlot({ withNotices = true, style }: AlertSlotProps): ReactNode {
  const { alerts, map } = useServices();
  const { openPage, showMap } = useNavigator();
  const [showsAll, setShowsAll] = useState(false);
  const shown = useStore(alerts.store).alerts.filter(
    ({ level, acknowledged, staysInSight }) =>
      (withNotices || level !== 'notice') && (staysInSight || !acknowledged),
  );
  const others = shown.length - 1;
  if (showsAll && others < 1) setShowsAll(false);
  const toggle = {
    label: showsAll ? 'Less' : `+${others}`,
    spokenLabel: showsAll ? 'Show fewer alerts' : `Show ${formatCount(others, 'more alert')}`,
    onPress: () => setShowsAll(!showsAll),
  };

  function follow(lead: AlertLead): void {
    if ('page' in lead) return openPage(lead.page, lead.params);
    showMap();
    if (lead.card) map.openCard(lead.card);
    map.focusOn(lead.focus);
  }

  const banners = (showsAll ? shown : shown.slice(0, 1)).map(
    ({ key, level, message, action, leadsTo, staysInSight }, index) => (
      <BannerView
        key={key}
        tone={level === 'warning' ? 'danger' : 'caution'}
        message={message}
        actions={[...(action ? [action] : []), ...(index === 0 && others > 0 ? [toggle] : [])]}
        onPress={leadsTo && (() => follow(leadsTo))}
        onDismiss={staysInSight ? undefined : () => alerts.acknowledge(key)}
      />
    ),
  );
  return banners.length > 0 && <View style={[styles.stack, style]}>{banners}</View>;
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
