import type { ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { SwitchSetting } from '@/models/settings';
import type { IconName } from '../common/Icon';
import { SwitchRow } from '../common/ListRow';
import type { Tone } from '../common/tones';

interface SwitchLabel {
  title: string;
  detail: string;
  icon: IconName;
  iconTone: Tone;
}

export const SWITCHES = {
  showTfrs: {
    title: 'TFRs',
    detail: 'Active in red, upcoming in amber',
    icon: 'ban',
    iconTone: 'danger',
  },
  showTraffic: {
    title: 'Traffic',
    detail: 'From an ADS-B receiver',
    icon: 'airplane',
    iconTone: 'accent',
  },
  showObstacles: {
    title: 'Obstacles',
    detail: 'Over 500 ft AGL, within 200 ft of your altitude',
    icon: 'triangle',
    iconTone: 'danger',
  },
  showTerrainWarning: {
    title: 'Terrain warning',
    detail: 'Colors ground less than 1,000 ft below you',
    icon: 'image',
    iconTone: 'caution',
  },
  showCategoryDots: {
    title: 'Flight categories',
    detail: 'VFR, MVFR, IFR or LIFR at each station',
    icon: 'partly-sunny',
    iconTone: 'good',
  },
  showRadar: {
    title: 'Radar',
    detail: 'Rain and storms, from the internet or ADS-B',
    icon: 'rainy',
    iconTone: 'good',
  },
  showSigmets: {
    title: 'SIGMETs',
    detail: 'With convective SIGMETs and center advisories',
    icon: 'thunderstorm',
    iconTone: 'caution',
  },
  showAirmets: {
    title: 'AIRMETs',
    detail: 'Icing, turbulence, IFR and the freezing level',
    icon: 'snow',
    iconTone: 'accent',
  },
  showPireps: {
    title: 'PIREPs',
    detail: 'Pilot reports of the last 2 hours',
    icon: 'chatbubble-ellipses',
    iconTone: 'neutral',
  },
  showAirways: {
    title: 'Airways',
    detail: 'Low airways and their fixes, on the Aeronautical map',
    icon: 'git-network',
    iconTone: 'accent',
  },
  showRangeRings: {
    title: 'Range rings',
    detail: 'Around the airplane, following the zoom',
    icon: 'disc',
    iconTone: 'neutral',
  },
  showGlideRing: {
    title: 'Glide ring',
    detail: 'How far you can glide, over the terrain and in the forecast wind',
    icon: 'trending-down',
    iconTone: 'good',
  },
  showBreadcrumb: {
    title: 'Breadcrumb',
    detail: 'A green line where this flight has been',
    icon: 'footsteps',
    iconTone: 'good',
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

export const MAP_OVERLAYS: (keyof typeof SWITCHES)[] = [
  'showTfrs',
  'showTraffic',
  'showRadar',
  'showObstacles',
  'showTerrainWarning',
  'showCategoryDots',
  'showRangeRings',
  'showSigmets',
  'showAirmets',
  'showPireps',
  'showBreadcrumb',
  'showGlideRing',
  'showAirways',
];

export function SettingSwitch({
  name,
  explained,
}: {
  name: keyof typeof SWITCHES;
  explained?: boolean;
}): ReactNode {
  const { settings } = useServices();
  const { detail, ...label } = SWITCHES[name];
  return (
    <SwitchRow
      {...label}
      detail={explained ? detail : undefined}
      on={useSetting(name)}
      onChange={(on) => settings.change({ [name]: on })}
    />
  );
}
