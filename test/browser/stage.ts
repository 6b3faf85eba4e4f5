import type { Page } from '@playwright/test';
import { createDemoWorld } from '../../dev/demo/world';
import { createFakeSystem, type FakeOptions } from '../fake/fakeSystem';
import { serveFake } from '../fake/httpServer';

/** A Thursday. */
export const TODAY = '2027-01-21';

/** The preview build and the demo companies behind it, on the same day whenever this runs. */
export async function setStage(page: Page, options: FakeOptions = {}) {
  const start = new Date(`${TODAY}T10:00:00`);
  const shiftMs = start.getTime() - Date.now();
  const fake = createFakeSystem(createDemoWorld(TODAY), {
    honoursIdempotencyKeys: false,
    now: () => new Date(Date.now() + shiftMs),
    ...options,
  });
  const server = await serveFake(fake, { staticDir: 'dist/preview' });
  await page.clock.setSystemTime(start);
  return { fake, server };
}
