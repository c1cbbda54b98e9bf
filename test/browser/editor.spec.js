import { expect, test } from '@playwright/test';
import {
  clickButtons,
  enterTime,
  getButton,
  getField,
  getOption,
  openApp,
} from '../support/pageDriver';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await clickButtons(page, 'Add event');
  await getField(page, 'Title').fill('Night shift');
});

test('an earlier end time visibly rolls the end date', async ({ page }) => {
  await enterTime(page, 'Start time', '10pm');
  await enterTime(page, 'End time', '6');
  await expect(getButton(page, 'End date, Wed, 12 May 2027')).toBeVisible();
});

test('Save scrolls to the message for an end before the start', async ({ page }) => {
  await clickButtons(page, /^End date/);
  await getOption(page, 'Monday, 10 May 2027').click();
  await page.setViewportSize({ width: 844, height: 320 });
  await getButton(page, 'Files').hover();
  await clickButtons(page, 'Save');
  await expect(page.getByText('The end must not be before the start.')).toBeInViewport();
});

test('a paste over the limit is refused and kept whole', async ({ page }) => {
  const notes = 'word '.repeat(4000);
  await getField(page, 'Notes').fill(notes);
  await clickButtons(page, 'Save');
  await expect(page.getByText('Too long by 9,999 characters (max 10,000).')).toBeInViewport();
  await expect(getField(page, 'Notes')).toHaveValue(notes);
});
