import { expect, test } from '@playwright/test';
import { buildEvent, buildRule } from '../../dev/sampleRecords';
import {
  clickButtons,
  enterTime,
  expectGridDates,
  getButton,
  getField,
  getOption,
  getVisibleText,
  openApp,
  openEvent,
} from '../support/pageDriver';

const DATES = ['11 May', '18 May', '25 May'];
const SCOPE_DATES = {
  'This event': ['18 May'],
  'This and following': ['18 May', '25 May'],
  'All events': DATES,
};

test.beforeEach(async ({ page }) => {
  const rule = buildRule('weekly', { byWeekday: [2], count: 3 });
  await openApp(page, { events: [buildEvent({ title: 'Sync', start: '2027-05-11T09:00', rule })] });
  await openEvent(page, '18 May', 'Sync');
});

for (const [scope, affectedDates] of Object.entries(SCOPE_DATES)) {
  const otherDates = DATES.filter((date) => !affectedDates.includes(date));

  test(`an edit of ${scope} survives a reload`, async ({ page }) => {
    await clickButtons(page, 'Edit');
    await getField(page, 'Title').fill('Retro');
    await clickButtons(page, 'Save', scope);
    await expect(page.getByRole('heading', { name: 'Retro' })).toBeVisible();
    await page.reload();
    await expectGridDates(page, 'Retro', affectedDates);
    await expectGridDates(page, 'Sync', otherDates);
  });

  test(`a deletion of ${scope} survives a reload`, async ({ page }) => {
    await clickButtons(page, 'Delete', scope);
    await expect(getButton(page, 'Undo')).toBeVisible();
    await page.reload();
    await expect(getButton(page, 'Tuesday, 18 May 2027')).toBeVisible();
    await expectGridDates(page, 'Sync', otherDates);
  });
}

test('Undo restores the series', async ({ page }) => {
  await clickButtons(page, 'Delete', 'All events', 'Undo');
  await expectGridDates(page, 'Sync', DATES);
});

test('the detail follows the occurrence to its new time', async ({ page }) => {
  await clickButtons(page, 'Edit');
  await enterTime(page, 'Start time', '930pm');
  await clickButtons(page, 'Save', 'All events');
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await expect(getVisibleText(page, '21:30')).toBeVisible();
});

test('a rule change disables This event', async ({ page }) => {
  await clickButtons(page, 'Edit', /^Repeat/);
  await getOption(page, 'Daily').click();
  await clickButtons(page, 'Done', 'Save');
  await expect(getButton(page, /^This event/)).toBeDisabled();
});

test('Duplicate adds a one-off copy of the occurrence', async ({ page }) => {
  await clickButtons(page, 'Duplicate', 'Save');
  await expectGridDates(page, 'Sync, Sync', ['18 May']);
});
