import type { SwitchSetting } from '@/models/settings';
import type { IconName } from '../common/Icon';

export interface OverlayLabel {
  title: string;
  icon: IconName;
}

export type OverlayGroup = Partial<Record<SwitchSetting, OverlayLabel>>;

/** What can be drawn over the chart. Each group is one row of the layer picker. */
export const OVERLAYS = {
  Hazards: {
    showTfrs: { title: 'TFRs', icon: 'ban' },
    showTraffic: { title: 'Traffic', icon: 'airplane' },
    showObstacles: { title: 'Obstacles', icon: 'triangle' },
    showTerrainWarning: { title: 'Terrain warning', icon: 'image' },
  },
  Weather: {
    showRadar: { title: 'Radar', icon: 'rainy' },
    showCategoryDots: { title: 'Categories', icon: 'partly-sunny' },
    showSigmets: { title: 'SIGMETs', icon: 'thunderstorm' },
    showAirmets: { title: 'AIRMETs', icon: 'snow' },
    showPireps: { title: 'PIREPs', icon: 'chatbubble-ellipses' },
  },
  Guides: {
    showRangeRings: { title: 'Range rings', icon: 'disc' },
    showGlideRing: { title: 'Glide ring', icon: 'trending-down' },
    showBreadcrumb: { title: 'Breadcrumb', icon: 'footsteps' },
    showAirways: { title: 'Airways', icon: 'git-network' },
  },
} satisfies Record<string, OverlayGroup>;
