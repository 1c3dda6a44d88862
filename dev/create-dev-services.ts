import { Platform } from 'react-native';
import type * as PhoneModule from '@/services/phone/create-phone-services';
import type { Services } from '@/services/services';
import type * as BrowserModule from './stand-ins/create-browser-services';
import { DriveSimulatorButton } from './stand-ins/drive-simulator-button';
import { createFakeBilling } from './stand-ins/fake-billing';
import { FakeBillingPanel } from './stand-ins/fake-billing-panel';
import { TestLoginPanel } from './stand-ins/test-login-panel';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

/** Loaded with require: react-native-maps throws when a browser imports it, and the stand-ins need a DOM. */
function createPlatformServices(): Services {
  if (Platform.OS === 'web') {
    return (require('./stand-ins/create-browser-services') as typeof BrowserModule).createBrowserServices(API_URL);
  }
  return (require('@/services/phone/create-phone-services') as typeof PhoneModule).createPhoneServices(API_URL);
}

export function createDevServices(): Services {
  const services = createPlatformServices();
  return {
    ...services,
    billing: createFakeBilling(services),
    SignInAccessory: TestLoginPanel,
    PlanAccessory: FakeBillingPanel,
    TripAccessory: DriveSimulatorButton,
  };
}
