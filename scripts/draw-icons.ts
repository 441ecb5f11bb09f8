// Draws the app's icons into app/assets: a pin that sends out waves.
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';

const MARK = `
  <path fill="#fff" fill-rule="evenodd" d="M50 78C41 66 33 57 33 46a17 17 0 0 1 34 0c0 11-8 20-17 32zM47.5 36h5v14h-5zM47.5 53h5v5h-5z"/>
  <path fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" d="M26 32a28 28 0 0 0 0 28M74 32a28 28 0 0 1 0 28"/>`;

// A margin is in the mark's own units: Android crops adaptive icons to their middle.
const ICONS = [
  { name: 'icon', size: 1024, margin: 0, ground: '#1A237E' },
  { name: 'favicon', size: 96, margin: -12, ground: '#1A237E' },
  { name: 'adaptive-icon', size: 1024, margin: 15 },
  { name: 'monochrome-icon', size: 1024, margin: 15 },
  { name: 'splash-icon', size: 512, margin: 0 },
  { name: 'notification-icon', size: 96, margin: -16 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, margin, ground = 'transparent' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  await page.setContent(`<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${box}">${MARK}</svg>`);
  await page.screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
}
await browser.close();
