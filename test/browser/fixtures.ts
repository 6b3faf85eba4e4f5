import { test as base, expect } from '@playwright/test';
import type { Language } from '../../src/types/locale';
import type { FakeSystem } from '../fake/fakeSystem';
import { drive, type Driver } from './driver';
import { setStage } from './stage';

type Fixtures = {
  language: Language;
  optionalParts: boolean;
  /** Chromium itself logs each request that fails. A test that makes one fail says so. */
  requestsFail: boolean;
  stage: Awaited<ReturnType<typeof setStage>>;
  fake: FakeSystem;
  app: Driver;
};

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  optionalParts: [true, { option: true }],
  requestsFail: [false, { option: true }],
  locale: ({ language }, provide) => provide(language === 'ar' ? 'ar-SA' : 'en-GB'),

  async stage({ page, optionalParts }, provide) {
    const stage = await setStage(page, { optionalParts });
    await provide(stage);
    await stage.server.close();
  },

  fake: ({ stage }, provide) => provide(stage.fake),

  async app({ page, language, stage, requestsFail }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isExpected = requestsFail && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });
    await page.goto(stage.server.origin);
    await provide(drive(page, language));
    expect(errors, 'console errors').toEqual([]);
  },
});

/** Declares the same tests in both languages, and against a server with none of the optional parts. */
export function inEverySetting(declare: () => void): void {
  const settings = [
    ['English', 'en', true],
    ['Arabic', 'ar', true],
    ['English, required parts only', 'en', false],
    ['Arabic, required parts only', 'ar', false],
  ] as const;
  for (const [name, language, optionalParts] of settings) {
    test.describe(name, () => {
      test.use({ language, optionalParts });
      declare();
    });
  }
}

export { expect };
