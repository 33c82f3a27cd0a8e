import { z } from 'zod';
import { MAP_LAYERS } from './packages';
import { instantSchema } from './time';

/** Each field has its own fallback, so one damaged value does not reset the others. */
export const settingsSchema = z.object({
  distanceUnit: z.enum(['nm', 'sm']).catch('nm'),
  orientation: z.enum(['northUp', 'trackUp']).catch('northUp'),
  orientationLock: z.enum(['free', 'portrait', 'landscape']).catch('free'),
  appearance: z.enum(['system', 'day', 'night']).catch('system'),
  nightBrightnessPercent: z.literal([35, 50, 70, 100]).catch(100),
  layer: z.enum(MAP_LAYERS).catch('sectional'),
  defaultLayer: z.enum(['lastUsed', ...MAP_LAYERS]).catch('lastUsed'),
  showObstacles: z.boolean().catch(true),
  speaksAlerts: z.boolean().catch(true),
  trafficAlerts: z.boolean().catch(true),
  terrainAlerts: z.boolean().catch(true),
  tfrAlerts: z.boolean().catch(true),
  destinationWeatherAlerts: z.boolean().catch(true),
  classAirspaceAlerts: z.boolean().catch(true),
  restrictedAirspaceAlerts: z.boolean().catch(true),
  moaNotices: z.boolean().catch(true),
  obstacleCaution: z.boolean().catch(true),
  runwayAlerts: z.boolean().catch(true),
  showTerrainWarning: z.boolean().catch(false),
  showTfrs: z.boolean().catch(true),
  showRadar: z.boolean().catch(false),
  showSigmets: z.boolean().catch(true),
  sigmetAlerts: z.boolean().catch(true),
  showAirmets: z.boolean().catch(true),
  showPireps: z.boolean().catch(false),
  pirepBand: z.enum(['all', 'low', 'middle', 'high']).catch('all'),
  showCategoryDots: z.boolean().catch(false),
  showTraffic: z.boolean().catch(true),
  showAirways: z.boolean().catch(false),
  showRangeRings: z.boolean().catch(true),
  showGlideRing: z.boolean().catch(false),
  showBreadcrumb: z.boolean().catch(false),
  recordsFlights: z.boolean().catch(true),
  fliesWithScreenOff: z.boolean().catch(true),
  noticeAcceptedAt: instantSchema.nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnit = Settings['distanceUnit'];
export type OrientationLock = Settings['orientationLock'];
export type SwitchSetting = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];
