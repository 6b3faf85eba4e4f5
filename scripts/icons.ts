import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { MARK } from '../src/config/mark';
import { palettes } from '../src/theme';
import { chromiumLaunchOptions } from './chromium';

/** `markShare` is how much of the picture's width the mark takes. */
type Picture = { name: string; pixels: number; markShare: number; color: string; ground?: string; corner?: string };

const ASSETS = join(__dirname, '..', 'assets');
const { light, dark } = palettes;

/** Android's launchers may crop an icon to a circle 66/108 as wide. */
const LAUNCHER_LAYER = { pixels: 1024, markShare: 0.45, color: light.onPrimary };
const SPLASH = { pixels: 1024, markShare: 1 };

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, markShare: 0.72, color: light.onPrimary, ground: light.primary },
  { name: 'adaptive-icon', ...LAUNCHER_LAYER },
  { name: 'monochrome-icon', ...LAUNCHER_LAYER, color: light.text },
  { name: 'splash', ...SPLASH, color: light.accent },
  { name: 'splash-dark', ...SPLASH, color: dark.accent },
  { name: 'favicon', pixels: 96, markShare: 0.84, color: light.onPrimary, ground: light.primary, corner: '22%' },
];

function markSvg(color: string): string {
  const stroke = `stroke="${color}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  const paths = MARK.paths.map((path) => `  <path d="${path}"/>\n`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}" fill="none" ${stroke}>\n${paths}</svg>\n`;
}

function pageOf({ pixels, markShare, color, ground = 'none', corner = '0' }: Picture): string {
  const padding = (pixels * (1 - markShare)) / 2;
  const style = `position: fixed; inset: 0; padding: ${padding}px; background: ${ground}; border-radius: ${corner}`;
  return `<div style="${style}">${markSvg(color)}</div>`;
}

async function drawIcons() {
  await writeFile(join(ASSETS, 'mark.svg'), markSvg(light.primary));
  const browser = await chromium.launch(chromiumLaunchOptions());
  for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } });
    await page.setContent(pageOf(picture));
    await page.screenshot({ path: join(ASSETS, `${picture.name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
