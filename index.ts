import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDataApi } from '@/native/api/dataApi';
import { createFileStore } from '@/native/files';
import { phoneHandset } from '@/native/handset';
import { skiaImageReader } from '@/native/images';
import { createKeyValueStore } from '@/native/keyValues';
import { createDeviceLinks } from '@/native/links/deviceLinks';
import { phoneLocation } from '@/native/location';
import { createNetworkStatus } from '@/native/network';
import { createSqlReader } from '@/native/sql';
import { createServices } from '@/services/createServices';
import { systemClock } from '@/utils/systemClock';
import { AppRoot } from './app/AppRoot';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');

const services = createServices({
  api: createDataApi(apiUrl),
  clock: systemClock,
  files: createFileStore(),
  handset: phoneHandset,
  images: skiaImageReader,
  keyValues: createKeyValueStore(),
  links: createDeviceLinks(),
  location: phoneLocation,
  network: createNetworkStatus(apiUrl),
  sql: createSqlReader(),
});

registerRootComponent(() => createElement(AppRoot, { services }));
