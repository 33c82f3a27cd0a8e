import { CREDITS, LICENSES, LIMITS, PRIVACY } from './about';
import { AERONAUTICAL } from './aeronautical';
import { AIRSPACE } from './airspace';
import { ALERTS } from './alerts';
import { APPROACHES } from './approaches';
import { BRIEFING } from './briefing';
import { AIRPORTS, PLATES, WEATHER } from './flying';
import { ENGINE_OUT, RUNWAYS } from './landing';
import { MAP, MEASURING, TERRAIN } from './map';
import { DEVICES, SETUP, UPDATES } from './preparing';
import { ROUTES } from './routes';
import type { HelpTopic } from './topic';
import { FLIGHTS, NAV_LOG } from './trips';

export const HELP_CONTENTS: Record<string, HelpTopic[]> = {
  'Before you fly': [SETUP, UPDATES, BRIEFING, DEVICES],
  'In flight': [
    MAP,
    AERONAUTICAL,
    ALERTS,
    ENGINE_OUT,
    AIRSPACE,
    MEASURING,
    ROUTES,
    NAV_LOG,
    PLATES,
    APPROACHES,
    RUNWAYS,
    AIRPORTS,
    WEATHER,
    TERRAIN,
  ],
  Afterwards: [FLIGHTS],
  About: [LIMITS, PRIVACY, CREDITS, LICENSES],
};

export const HELP_TOPICS: HelpTopic[] = Object.values(HELP_CONTENTS).flat();
