import { expect, test } from '@playwright/test';
import { clickButtons, getButton, getField, openApp } from '../support/pageDriver';

test.beforeEach(async ({ page }) => {
  await openApp(page, { query: '?sample' });
  await clickButtons(page, 'Search');
  await expect(getField(page, 'Search events')).toBeFocused();
  await page.keyboard.type('swim');
  await expect(page.getByTestId('search-match').first()).toHaveText('Swim');
});

test('an occurrence edited from its result is updated at the same scroll position', async ({
  page,
}) => {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1200);
  await clickButtons(page, /^Swim, Thursday, 21 October 2027/, 'Edit');
  await getField(page, 'Title').fill('Swim gala');
  await clickButtons(page, 'Save', 'This event', 'Back');
  await expect(getButton(page, /^Swim gala, Thursday, 21 October 2027/)).toBeInViewport();
});

test('Past is one tap away from a long Upcoming group', async ({ page }) => {
  await clickButtons(page, 'Past (8)');
  await expect(getButton(page, /^Swim, Thursday, 6 May 2027/)).toBeInViewport();
});

test('Clear returns to the hint', async ({ page }) => {
  await clickButtons(page, 'Clear');
  await expect(page.getByText('Find any event')).toBeVisible();
});
