import type { AlertLead } from '@/services/alerts/rule';
import { useNavigator } from './useNavigator';
import { useServices } from './useServices';

/** Opens the page that an alert leads to, or shows its place on the map. */
export function useFollowLead(): (lead: AlertLead, options?: { closeUp: boolean }) => void {
  const { map } = useServices();
  const { openPage, showMap } = useNavigator();
  return (lead, options) => {
    if ('page' in lead) return openPage(lead.page, lead.params);
    showMap();
    if (lead.card) map.openCard(lead.card);
    map.focusOn({ ...lead.focus, ...options });
  };
}
