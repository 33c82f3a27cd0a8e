import { registerRootComponent } from 'expo';
import type { PackageKind } from '@/models/packages';
import { createDataApi } from '@/native/api/dataApi';
import { skiaImageReader } from '@/native/images';
import { createKeyValueStore } from '@/native/keyValues';
import { createServices, type Services } from '@/services/createServices';
import { AppRoot } from '../app/AppRoot';
import { browserFileDialogs, createFakeDocuments } from './fakes/documents';
import { createBrowserFileStore } from './fakes/files';
import { createFakeGeocodeApi } from './fakes/geocodeApi';
import { createBrowserImageDecoder } from './fakes/imageDecoder';
import { createReplayLinks } from './fakes/links';
import { createFakePackageApi } from './fakes/packageApi';
import { createFakeHandset, createFakeLocation, createFakeNetwork } from './fakes/phone';
import { createFakeSpeech } from './fakes/speech';
import { createBrowserSqlReader } from './fakes/sql';
import { createFakeWeatherApi } from './fakes/weatherApi';
import { installPackages } from './installPackages';
import { DevPanel } from './panel/DevPanel';
import { createWorld, type DevWorld } from './world';

declare global {
  /** For the browser's console and the browser tests. */
  var isogon: { world: DevWorld; services: Services; install(kinds: PackageKind[]): Promise<void> };
}

const world = createWorld();
const files = createBrowserFileStore(world);
const decodeImage = createBrowserImageDecoder();
const apiUrl =
  new URLSearchParams(location.search).get('api') ?? process.env.EXPO_PUBLIC_DEV_API_URL;

const services: Services = createServices({
  api: apiUrl
    ? createDataApi(apiUrl, world.fetch)
    : {
        ...createFakePackageApi(world),
        ...createFakeWeatherApi(world, () => services.airports),
        ...createFakeGeocodeApi(world),
      },
  clock: world.clock,
  documents: createFakeDocuments(browserFileDialogs),
  files,
  handset: createFakeHandset(world),
  images: skiaImageReader,
  keyValues: createKeyValueStore(),
  links: createReplayLinks(world),
  location: createFakeLocation(world),
  network: createFakeNetwork(world),
  speech: createFakeSpeech(world.clock, globalThis.speechSynthesis),
  sql: createBrowserSqlReader(files),
});

globalThis.isogon = { world, services, install: (kinds) => installPackages(services, kinds) };

registerRootComponent(() => (
  <>
    <AppRoot services={services} decodeImage={decodeImage} />
    <DevPanel world={world} services={services} />
  </>
));
