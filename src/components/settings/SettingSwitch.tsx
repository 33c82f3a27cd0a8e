import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { SwitchSetting } from '@/models/settings';
import type { IconName } from '../common/Icon';
import { SwitchRow } from '../common/ListRow';
import type { Tone } from '../common/tones';
import { OVERLAYS } from './overlays';

interface SwitchLabel {
  title: string;
  detail: string;
  icon: IconName;
  iconTone: Tone;
}

const SWITCHES = {
  showObstacles: {
    ...OVERLAYS.Hazards.showObstacles,
    detail: 'Over 500 ft AGL, within 200 ft of your altitude',
    iconTone: 'danger',
  },
  showGlideRing: {
    ...OVERLAYS.Guides.showGlideRing,
    detail: 'How far you can glide, over the terrain and in the forecast wind',
    iconTone: 'good',
  },
  showBreadcrumb: {
    ...OVERLAYS.Guides.showBreadcrumb,
    detail: 'A green line where this flight has been',
    iconTone: 'good',
  },
  classAirspaceAlerts: {
    title: 'Class B, C and D alerts',
    detail: 'Switch off for an IFR flight',
    icon: 'notifications',
    iconTone: 'caution',
  },
  recordsFlights: {
    title: 'Record flights',
    detail: 'From takeoff to parking',
    icon: 'radio-button-on',
    iconTone: 'danger',
  },
  fliesWithScreenOff: {
    title: 'Fly with the screen off',
    detail: 'Position, devices and autopilot output go on',
    icon: 'lock-closed',
    iconTone: 'accent',
  },
} satisfies Partial<Record<SwitchSetting, SwitchLabel>>;

export function SettingSwitch({ name }: { name: keyof typeof SWITCHES }): ReactNode {
  const { settings } = useServices();
  return (
    <SwitchRow
      {...SWITCHES[name]}
      on={useSetting(name)}
      onChange={(on) => settings.change({ [name]: on })}
    />
  );
}
