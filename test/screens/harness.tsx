import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { createDemoWorld } from '../../dev/demo/world';
import { dayOf } from '../../src/domain/days';
import type { AppServices } from '../../src/services/appServices';
import type { Device } from '../../src/types/device';
import { createFakeSystem } from '../fake/fakeSystem';
import { createMemoryDevice } from '../support/memoryDevice';

/** The whole app against the fake, on a phone that lives in memory. */
export function launch(parts: Partial<Device> = {}, others: Partial<AppServices> = {}) {
  const fake = createFakeSystem(createDemoWorld(dayOf(new Date())));
  const services = {
    device: createMemoryDevice(parts),
    serverAddress: 'https://erp.example',
    connect: jest.fn(fake.connect),
    ...others,
  };
  render(<App services={services} />);

  function restart() {
    screen.unmount();
    render(<App services={services} />);
  }
  return { fake, restart, ...services };
}

export const find = (name: string | RegExp, role = 'button') =>
  screen.findAllByRole(role, { name }).then((found) => found.at(-1));
export const press = async (name: string | RegExp, role?: string) => fireEvent.press(await find(name, role));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn(identifier: string, password = DEMO_PASSWORD) {
  await type('Email or username', identifier);
  await type('Password', password);
  await press('Sign in');
}
