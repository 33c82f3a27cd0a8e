import type { Ports } from '@/models/ports';
import { createTimeStore } from '@/stores/timeStore';
import { createActivePointService } from './activePoint/activePointService';
import { createAircraftService } from './aircraft/aircraftService';
import { createAirportService } from './airports/airportService';
import { createAirspaceService } from './airspace/airspaceService';
import { createAirspaceWatch } from './airspace/airspaceWatch';
import { createAirwayService } from './airways/airwayService';
import { createAlertRules } from './alerts/alertRules';
import { createAlertService } from './alerts/alertService';
import { createAlertVoice } from './alerts/voice';
import { createApproachService } from './approaches/approachService';
import { createAutopilotService } from './autopilot/autopilotService';
import { createBriefingService } from './briefing/briefingService';
import { createChartService } from './charts/chartService';
import { createDatabaseService } from './database/databaseService';
import { createDeviceService } from './devices/deviceService';
import { createReceiverCalls } from './devices/receiverCalls';
import { createDrawingService } from './drawings/drawingService';
import { createFlightService } from './flights/flightService';
import { createGlideService } from './glide/glideService';
import { createMapService } from './map/mapService';
import { createMotionService } from './motion/motionService';
import { createNavLogService } from './navLog/navLogService';
import { createObstacleService } from './obstacles/obstacleService';
import { createFlightWatch } from './ownship/flightWatch';
import { createInternalGps } from './ownship/internalGps';
import { createOwnshipService } from './ownship/ownshipService';
import { createPackageService } from './packages/packageService';
import { createPlateLibrary } from './plateLibrary/plateLibrary';
import { createPlateService } from './plates/plateService';
import { createPressService } from './press/pressService';
import { createRadarService } from './radar/radarService';
import { createRouteService } from './route/routeService';
import { createWayAhead } from './route/wayAhead';
import { createRouteFileService } from './routeFiles/routeFileService';
import { createRouteReader } from './routeReader/routeReader';
import { createSavedRoutes } from './savedRoutes/savedRoutes';
import { guardKeyValues } from './saving/guardedKeyValues';
import { createSearchService } from './search/searchService';
import { createSettingsService } from './settings/settingsService';
import { createTerrainService } from './terrain/terrainService';
import { createTimerService } from './timer/timerService';
import { createToastService } from './toasts/toastService';
import { createTrafficService } from './traffic/trafficService';
import { createWeatherService } from './weather/weatherService';

interface Assembly<Parts> {
  parts: Parts;
  add<Name extends string, Part>(
    name: Name,
    create: (parts: Parts) => Part,
  ): Assembly<Parts & Record<Name, Part>>;
}

function assemble<Parts extends object>(parts: Parts): Assembly<Parts> {
  return {
    parts,
    add: <Name extends string, Part>(name: Name, create: (parts: Parts) => Part) =>
      assemble({ ...parts, ...({ [name]: create(parts) } as Record<Name, Part>) }),
  };
}

/** Each factory names what it needs, and may need only the ports and the services above it. */
export function createServices(ports: Ports) {
  return assemble({ ...ports, time: createTimeStore(ports.clock) })
    .add('keyValues', guardKeyValues)
    .add('settings', createSettingsService)
    .add('aircraft', createAircraftService)
    .add('toasts', createToastService)
    .add('map', createMapService)
    .add('ownship', createOwnshipService)
    .add('internalGps', createInternalGps)
    .add('packages', createPackageService)
    .add('charts', createChartService)
    .add('database', createDatabaseService)
    .add('activePoint', createActivePointService)
    .add('airports', createAirportService)
    .add('airspace', createAirspaceService)
    .add('airways', createAirwayService)
    .add('routeReader', createRouteReader)
    .add('routeFiles', createRouteFileService)
    .add('search', createSearchService)
    .add('press', createPressService)
    .add('drawings', createDrawingService)
    .add('terrain', createTerrainService)
    .add('motion', createMotionService)
    .add('route', createRouteService)
    .add('savedRoutes', createSavedRoutes)
    .add('wayAhead', createWayAhead)
    .add('flightWatch', createFlightWatch)
    .add('flights', createFlightService)
    .add('airspaceWatch', createAirspaceWatch)
    .add('obstacles', createObstacleService)
    .add('plateLibrary', createPlateLibrary)
    .add('plates', createPlateService)
    .add('approaches', createApproachService)
    .add('timer', createTimerService)
    .add('weather', createWeatherService)
    .add('radar', createRadarService)
    .add('navLog', createNavLogService)
    .add('briefing', createBriefingService)
    .add('glide', createGlideService)
    .add('traffic', createTrafficService)
    .add('devices', createDeviceService)
    .add('receiverCalls', createReceiverCalls)
    .add('autopilot', createAutopilotService)
    .add('alertRules', createAlertRules)
    .add('alerts', createAlertService)
    .add('alertVoice', createAlertVoice).parts;
}

export type Services = ReturnType<typeof createServices>;
