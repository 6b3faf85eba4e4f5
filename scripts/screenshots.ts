import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { drive } from '../test/browser/driver';
import { setStage } from '../test/browser/stage';
import { tour } from '../test/browser/tour';
import { chromiumLaunchOptions } from './chromium';

const IN_README = { light: ['dashboard', 'entry', 'report-compared'], dark: ['me'] };
const SHEET_SETTLES_MS = 250;

const { values: options } = parseArgs({
  options: {
    all: { type: 'boolean' },
    width: { type: 'string', default: '360' },
    height: { type: 'string', default: '780' },
  },
});

/** Draws the README's pictures from the preview build or, with `--all`, every screen into dist/screenshots. */
async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const viewport = { width: Number(options.width), height: Number(options.height) };

  async function draw(language: 'en' | 'ar', colorScheme: 'light' | 'dark'): Promise<void> {
    const page = await browser.newPage({
      viewport,
      colorScheme,
      locale: language,
      deviceScaleFactor: options.all ? 1 : 2,
    });
    const { server } = await setStage(page);
    await page.goto(server.origin);
    await tour(drive(page, language), async (name) => {
      if (!options.all && !IN_README[colorScheme].includes(name)) return;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SHEET_SETTLES_MS);
      await page.screenshot({
        path: options.all
          ? `dist/screenshots/${name}.${language}.${colorScheme}.png`
          : `docs/screenshots/${name}.${language}.png`,
      });
    });
    await server.close();
  }

  await Promise.all((['en', 'ar'] as const).flatMap((language) => [draw(language, 'light'), draw(language, 'dark')]));
  await browser.close();
}

void main();
