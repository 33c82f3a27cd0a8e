import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Alert } from '@/services/alerts/rule';
import { useServices } from './useServices';

const isShown = ({ level, acknowledged, staysInSight }: Alert, withNotices: boolean): boolean =>
  (withNotices || level !== 'notice') && (staysInSight === true || !acknowledged);

/** The alerts that a screen shows, the most urgent first. */
export const useShownAlerts = (withNotices: boolean): Alert[] =>
  useStore(
    useServices().alerts.store,
    useShallow(({ alerts }) => alerts.filter((alert) => isShown(alert, withNotices))),
  );
