import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';
import { MAP_CONTROL_TEXT_SCALE } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useShownAlerts } from '@/hooks/useShownAlerts';
import { useFollowLead } from '@/hooks/useFollowLead';
import { useServices } from '@/hooks/useServices';
import type { Alert } from '@/services/alerts/rule';
import { formatCount } from '@/utils/format';
import { BannerView } from './Banner';
import { Dimmer } from './Dimmer';
import { TextScaleLimit } from './Text';

const LEVEL_TONES = { notice: 'neutral', caution: 'caution', warning: 'danger' } as const;
// More would push a small phone's controls off its screen.
const MOST_OPENED = 4;

/** True in a pane that has the map or a plate beside it to show the alerts. */
export const AlertsBesideContext = createContext(false);

const openOverlays = createStore(() => 0);

/** For an overlay, which shows the alerts itself. The slots beneath it go blank, but keep their size. */
export function useAlertsOnTop(): void {
  useEffect(() => {
    openOverlays.setState((count) => count + 1);
    return () => openOverlays.setState((count) => count - 1);
  }, []);
}

interface AlertSlotProps {
  withNotices?: boolean;
  /** Given by an overlay: closes it, before a tap goes to the hazard. */
  onLeave?: () => void;
  /** For where no `Dimmer` lies over it. */
  dimsItself?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The most urgent alert, with a count that opens the others. It takes room, and covers nothing. */
export function AlertSlot(props: AlertSlotProps): ReactNode {
  const { withNotices = false, onLeave, dimsItself, style } = props;
  const { alerts, alertVoice } = useServices();
  const followLead = useFollowLead();
  const [showsAll, setShowsAll] = useState(false);
  const isBeside = useContext(AlertsBesideContext);
  const isCovered = useStore(openOverlays, (count) => count > 0) && !onLeave;
  const shown = useShownAlerts(withNotices);
  const others = shown.length - 1;
  if (showsAll && others < 1) setShowsAll(false);
  if (isBeside || shown.length === 0) return null;

  const toggle = {
    label: showsAll ? 'Less' : `+${others}`,
    spokenLabel: showsAll ? 'Show fewer alerts' : `Show ${formatCount(others, 'more alert')}`,
    onPress: () => setShowsAll(!showsAll),
  };

  function follow({ key, leadsTo }: Alert): void {
    alertVoice.silence(key);
    if (!leadsTo) return;
    setShowsAll(false);
    onLeave?.();
    followLead(leadsTo, { closeUp: true });
  }

  return (
    <View aria-hidden={isCovered} style={[styles.stack, style, isCovered && styles.covered]}>
      <TextScaleLimit value={MAP_CONTROL_TEXT_SCALE}>
        {shown.slice(0, showsAll ? MOST_OPENED : 1).map((alert, index) => (
          <BannerView
            key={alert.key}
            tone={LEVEL_TONES[alert.level]}
            tall={onLeave !== undefined}
            message={alert.message}
            actions={[alert.action ?? [], index === 0 && others > 0 ? toggle : []].flat()}
            onPress={alert.leadsTo || alert.spoken ? () => follow(alert) : undefined}
            onDismiss={alert.staysInSight ? undefined : () => alerts.acknowledge(alert.key)}
          />
        ))}
      </TextScaleLimit>
      {dimsItself && <Dimmer corner="card" />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs }, covered: { opacity: 0 } });
