/** Captures the README's screenshots from the sample calendar. */
import { test } from '@playwright/test';
import { clickButtons, getField, getOption, openApp, openEvent } from '../test/support/pageDriver';

test.use({ deviceScaleFactor: 1.5 });

test('capture screenshots', async ({ page }) => {
  async function captureScreen(name) {
    await page.waitForTimeout(600);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await openApp(page, { query: '?sample' });
  await clickButtons(page, 'Settings', 'Add country', /^United Kingdom/, 'Back');
  await captureScreen('grid');
  await getOption(page, 'List').click();
  await captureScreen('list');
  await getOption(page, 'Grid').click();
  await clickButtons(page, 'Search');
  await getField(page, 'Search events').fill('dent');
  await captureScreen('search');
  await clickButtons(page, 'Back');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openEvent(page, '11 May', 'Team sync');
  await clickButtons(page, 'Edit');
  await captureScreen('editor');
  await clickButtons(page, /^Repeat/);
  await captureScreen('repeat');
});
