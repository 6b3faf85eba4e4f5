import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { readServerAddress } from './src/domain/serverAddress';
import { createPhoneDevice } from './src/lib/phone/device';
import type { AppServices } from './src/services/appServices';
import { connectOverHttp } from './src/services/httpSystem';

const server = readServerAddress(process.env.EXPO_PUBLIC_API_URL ?? '');

const services: AppServices = {
  device: createPhoneDevice(),
  serverAddress: 'address' in server ? server.address : null,
  connect: connectOverHttp,
};

registerRootComponent(() => createElement(App, { services }));
