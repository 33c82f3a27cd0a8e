import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDataApi } from '@/native/api/dataApi';
import { createPhoneClock } from '@/native/clock';
import { phoneDocuments } from '@/native/documents';
import { createFileStore } from '@/native/files';
import { phoneHandset } from '@/native/handset';
import { createImageDecoder } from '@/native/imageDecoder';
import { skiaImageReader } from '@/native/images';
import { createKeyValueStore } from '@/native/keyValues';
import { createDeviceLinks } from '@/native/links/deviceLinks';
import { tiedToClock } from '@/native/links/tiedToClock';
import { createPhoneLocation } from '@/native/location';
import { createNetworkStatus } from '@/native/network';
import { createPhoneSpeech } from '@/native/speech';
import { createSqlReader } from '@/native/sql';
import { createServices } from '@/services/createServices';
import { AppRoot } from './app/AppRoot';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
const clock = createPhoneClock(phoneHandset);

const services = createServices({
  api: createDataApi(apiUrl),
  clock,
  documents: phoneDocuments,
  files: createFileStore(clock),
  handset: phoneHandset,
  images: skiaImageReader,
  keyValues: createKeyValueStore(),
  links: createDeviceLinks().map((link) => tiedToClock(link, clock)),
  location: createPhoneLocation(clock),
  network: createNetworkStatus(apiUrl),
  speech: createPhoneSpeech(),
  sql: createSqlReader(),
});
const decodeImage = createImageDecoder();

registerRootComponent(() => createElement(AppRoot, { services, decodeImage }));
