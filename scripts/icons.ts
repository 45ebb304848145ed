// Writes the app's icon in every size that the stores and browsers ask for.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { ensureBrowser } from './browser';
import { felt, mark, SPLASH, stencil, svgOf } from './mark';
import { main, ROOT } from './tools';

/** A launcher may crop an adaptive icon to the middle 66 of its 108 dp. */
const ADAPTIVE = 0.68;
const rounded = felt(220) + mark(1.08);

const ICONS: [file: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, felt() + mark(1.05)],
  ['assets/adaptive-background.png', 1024, felt()],
  ['assets/adaptive-foreground.png', 1024, mark(ADAPTIVE)],
  ['assets/adaptive-monochrome.png', 1024, stencil(ADAPTIVE)],
  ['assets/splash.png', 1024, SPLASH],
  ['public/icons/favicon.png', 64, rounded],
  ['public/icons/apple-touch-icon.png', 180, felt() + mark(1.05)],
  ['public/icons/icon-192.png', 192, rounded],
  ['public/icons/icon-512.png', 512, rounded],
  ['public/icons/maskable-512.png', 512, felt() + mark(0.88)],
];

main(async () => {
  const browser = await chromium.launch({ executablePath: ensureBrowser() });
  try {
    const page = await browser.newPage();
    for (const [file, size, drawing] of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<body style="margin:0">${svgOf(drawing)}`);
      await page.screenshot({ path: join(ROOT, file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
