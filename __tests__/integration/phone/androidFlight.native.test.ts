/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { testLockedFlight } from '../../support/phone/lockedFlight';

testLockedFlight('android');
