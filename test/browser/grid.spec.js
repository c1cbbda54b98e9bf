import { expect, test } from '@playwright/test';
import {
  clickButtons,
  dragPointer,
  expectGridDates,
  getButton,
  getDayCell,
  getField,
  openApp,
} from '../support/pageDriver';

test.beforeEach(({ page }) => openApp(page, { query: '?sample' }));

test('a swipe changes the month and opens no Day sheet', async ({ page }) => {
  await dragPointer(page, [330, 400], [60, 400]);
  await expect(getDayCell(page, '20 June')).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the month follows the pointer during a swipe', async ({ page }) => {
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 8 });
  await expect(getDayCell(page, '10 May')).not.toBeInViewport();
  await expect(getDayCell(page, '16 May')).toBeInViewport();
});

test('a long-press, a title and Save add an event', async ({ page }) => {
  await getDayCell(page, '21 May').hover();
  await page.mouse.down();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.mouse.up();
  await page.keyboard.type('Haircut');
  await clickButtons(page, 'Save');
  await expectGridDates(page, 'Haircut', ['21 May']);
});

test('a crowded day shows the number of hidden events', async ({ page }) => {
  await expect(getDayCell(page, '11 May')).toHaveText('11+2');
});

test('a swipe down on a row closes the Day sheet without opening the event', async ({ page }) => {
  await getDayCell(page, '11 May').click();
  await getButton(page, /^Dentist/).hover();
  await dragPointer(page, [200, 580], [200, 780]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Add event')).toBeVisible();
});

test('a tap works after a long-press', async ({ page }) => {
  await getDayCell(page, '21 May').click({ delay: 900 });
  await clickButtons(page, 'Cancel');
  await getDayCell(page, '21 May').click({ delay: 100 });
  await expect(page.getByRole('dialog', { name: 'Friday, 21 May' })).toBeVisible();
});

test('a tap on the backdrop closes the Day sheet', async ({ page }) => {
  await getDayCell(page, '11 May').click();
  await getButton(page, 'Add').hover();
  await page.mouse.click(200, 150);
  await expect(page.getByRole('dialog')).toBeHidden();
});
