import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Alert } from '@/services/alerts/rule';
import { useServices } from './useServices';

function isShown(alert: Alert, withNotices: boolean): boolean {
  const { level, isMapOnly, acknowledged, staysInSight = false } = alert;
  const showsEverywhere = level !== 'notice' && !isMapOnly;
  return (withNotices || showsEverywhere) && (staysInSight || !acknowledged);
}

/** The alerts that a screen shows, the most urgent first. */
export const useShownAlerts = (withNotices: boolean): Alert[] =>
  useStore(
    useServices().alerts.store,
    useShallow(({ alerts }) => alerts.filter((alert) => isShown(alert, withNotices))),
  );
