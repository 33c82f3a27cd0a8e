import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { Alert } from '@/services/alerts/rule';

/** An alert that the app speaks is not announced too, so that two voices never talk at once. */
function announce(news: Alert[], voiceFails: boolean): void {
  const messages = news.filter(({ spoken }) => voiceFails || !spoken).map(({ message }) => message);
  if (messages.length > 0) AccessibilityInfo.announceForAccessibility(messages.join('. '));
}

/** Tells the screen reader. Mounted once, since several screens can show the same alert. */
export function AlertAnnouncer(): null {
  const { alerts, alertVoice } = useServices();
  useEffect(() => {
    announce(alerts.store.getState().alerts, false);
    return alerts.onNews((news) => announce(news, alertVoice.store.getState().failing));
  }, [alerts, alertVoice]);
  return null;
}
