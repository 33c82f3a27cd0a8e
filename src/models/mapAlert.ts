/** Most urgent first. The map shows one alert and counts the rest. */
export const ALERT_KINDS = [
  'traffic',
  'obstacle',
  'autopilot',
  'noPosition',
  'deviceLost',
  'permission',
  'storage',
  'clock',
] as const;

export interface MapAlert {
  kind: (typeof ALERT_KINDS)[number];
  /** Stays the same while the condition lasts, so that a dismissed alert stays away. */
  id: string;
  tone: 'caution' | 'danger';
  message: string;
  action?: { label: string; onPress: () => void };
  dismissible?: boolean;
}
