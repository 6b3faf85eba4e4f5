import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import type * as Phone from '../src/lib/phone/device';
import type { AppServices } from '../src/services/appServices';
import { connectOverHttp } from '../src/services/httpSystem';
import { createBrowserDevice } from './browser/device';
import { nowOn } from './demo/clock';
import { DemoLogins } from './DemoLogins';

const device =
  Platform.OS === 'web'
    ? createBrowserDevice()
    : // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would put it in the browser's bundle.
      (require('../src/lib/phone/device') as typeof Phone).createPhoneDevice();
const today = process.env.EXPO_PUBLIC_DEV_TODAY;
const companyServer = process.env.EXPO_PUBLIC_API_URL;

const services: AppServices = {
  device: today ? { ...device, now: () => nowOn(today) } : device,
  serverAddress: process.env.EXPO_PUBLIC_DEV_API_URL || companyServer || '/api',
  connect: connectOverHttp,
  SignInFooter: companyServer ? undefined : DemoLogins,
};

registerRootComponent(() => <App services={services} />);
