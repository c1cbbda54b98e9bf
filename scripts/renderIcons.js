/** Renders assets/mark.svg to the icon, adaptive icon, splash images and favicon. */
const { chromium } = require('@playwright/test');
const { readFileSync } = require('node:fs');
const { getLaunchOptions } = require('./chromium');

// `markScale` is the mark's share of the width. Android masks its icon and splash to a circle.
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.7, css: 'background: #1F62C4' },
  { name: 'adaptive-icon', size: 1024, markScale: 0.48, css: '' },
  { name: 'splash-light', size: 1024, markScale: 0.62, css: '--page: #F3F1ED' },
  { name: 'splash-dark', size: 1024, markScale: 0.62, css: '--page: #2A2A2A; --rule: #555555' },
  { name: 'favicon', size: 96, markScale: 0.8, css: 'background: #1F62C4; border-radius: 22%' },
];

async function renderIcons() {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markScale, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${css}">
        <div style="display: grid; width: ${markScale * 100}%">${mark}</div>
      </div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
