import { expect, test } from '@playwright/test';
import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { DEFAULT_COLORS } from '../../util/core/colors';
import {
  chooseFiles,
  clickButtons,
  enterTime,
  expectGridDates,
  getButton,
  getDayCell,
  getField,
  getOption,
  getVisibleText,
  goToMonth,
  openApp,
  openEvent,
} from '../support/pageDriver';

const ACCENT = 'rgb(31, 98, 196)';
const HOLIDAY_RED = 'rgb(173, 74, 69)';
const PERSONAL_TINT = 'rgb(201, 223, 213)';

test('1: a fresh install shows the current month, the ring and the empty hint', async ({
  page,
}) => {
  await openApp(page);
  await expect(getButton(page, /^\w+day, \d+ \w+ 2027(, Today)?$/)).toHaveCount(42);
  await expect(getDayCell(page, '11 May').getByText('11').locator('..')).toHaveCSS(
    'border-color',
    ACCENT,
  );
  await getOption(page, 'List').click();
  await expect(page.getByText('No events yet — tap + to add one.')).toBeInViewport();
});

test('2: a new event appears in the grid and the list', async ({ page }) => {
  await openApp(page);
  await clickButtons(page, 'Add event');
  await getField(page, 'Title').fill('Dentist');
  await clickButtons(page, /^Start date/);
  await getOption(page, 'Wednesday, 12 May 2027').click();
  await enterTime(page, 'Start time', '10');
  await clickButtons(page, 'Save');
  await expectGridDates(page, 'Dentist', ['12 May']);
  await expect(page.getByText('Dentist')).toHaveCSS('background-color', PERSONAL_TINT);
  await getOption(page, 'List').click();
  await expect(
    getButton(page, 'Dentist, Wednesday, 12 May 2027, 10:00 to 11:00, Personal'),
  ).toBeInViewport();
});

test('3: List mode is remembered', async ({ page }) => {
  await openApp(page);
  await getOption(page, 'List').click();
  await page.reload();
  await expect(getOption(page, 'List')).toBeChecked();
});

test('4: an event repeats every 2 weeks on Tuesday', async ({ page }) => {
  await openApp(page);
  await clickButtons(page, 'Add event');
  await getField(page, 'Title').fill('Team sync');
  await clickButtons(page, /^Repeat/);
  await getOption(page, 'Every N weeks').click();
  await clickButtons(page, 'Done', 'Save');
  await expectGridDates(page, 'Team sync', ['11 May', '25 May']);
  await openEvent(page, '25 May', 'Team sync');
  await expect(page.getByText('Every 2 weeks on Tuesday')).toBeVisible();
});

test('5: monthly on day 31 skips February and April', async ({ page }) => {
  await openApp(page);
  await goToMonth(page, 'Jan');
  await getDayCell(page, '31 January').click();
  await clickButtons(page, 'Add');
  await getField(page, 'Title').fill('Invoices');
  await clickButtons(page, /^Repeat/);
  await getOption(page, 'Monthly').click();
  await expect(page.getByText('Months without a day 31 are skipped.')).toBeVisible();
  await clickButtons(page, 'Done', 'Save');
  await expectGridDates(page, 'Invoices', ['31 January']);
  await goToMonth(page, 'Feb');
  await expectGridDates(page, 'Invoices', []);
  await goToMonth(page, 'Apr');
  await expectGridDates(page, 'Invoices', ['31 March']);
});

test('6: deleting This event removes only that date', async ({ page }) => {
  await openApp(page, {
    events: [buildEvent({ start: '2027-05-11', rule: buildRule('daily', { count: 3 }) })],
  });
  await openEvent(page, '12 May', 'Event');
  await clickButtons(page, 'Delete', 'This event');
  await expectGridDates(page, 'Event', ['11 May', '13 May']);
});

test('7: search groups results into Upcoming and Past', async ({ page }) => {
  const events = [
    buildEvent({ id: 'a', title: 'Dentist', start: '2027-05-18T10:00' }),
    buildEvent({ id: 'b', title: 'Dentist follow-up', start: '2027-04-11T10:00' }),
  ];
  await openApp(page, { events });
  await clickButtons(page, 'Search');
  await getField(page, 'Search events').fill('dent');
  await expect(page.getByRole('heading').or(getButton(page, /^Dentist/))).toHaveText([
    'Search',
    'Upcoming',
    /^18 May.*Dentist$/,
    'Past',
    /^11 Apr.*Dentist follow-up$/,
  ]);
});

test('8: the holidays of an added country are muted red', async ({ page }) => {
  await openApp(page);
  await clickButtons(page, 'Settings', 'Add country', /^Germany/, 'Back');
  await expect(getDayCell(page, '17 May').getByText('Pfingstmontag')).toHaveCSS(
    'color',
    HOLIDAY_RED,
  );
});

test('9: cached holidays show offline, and a new country gets the offline message', async ({
  page,
  context,
}) => {
  // A phone has its bundle installed; here the files are served without the network.
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: `dev/dist${pathname === '/' ? '/index.html' : pathname}` });
  });
  await openApp(page);
  await clickButtons(page, 'Settings', 'Add country', /^Germany/);
  await expect(page.getByText('Fetched today')).toBeVisible();

  await context.setOffline(true);
  await page.reload();

  await expectGridDates(page, 'Pfingstmontag', ['17 May']);
  await clickButtons(page, 'Settings', 'Add country', /^Japan/);
  await expect(getButton(page, 'Japan Holidays unavailable offline')).toBeVisible();
});

test('10: the URL gets https, the photo is attached and a 30 MB file is refused', async ({
  page,
}) => {
  await openApp(page);
  await clickButtons(page, 'Add event');
  await getField(page, 'Title').fill('Trip');
  await getField(page, 'URL').fill('example.com/plan');
  await chooseFiles(page, 'Photo library', 'assets/icon.png');
  await chooseFiles(page, 'Files', {
    name: 'video.mov',
    mimeType: 'video/quicktime',
    buffer: Buffer.alloc(30 * 1024 * 1024),
  });
  await expect(page.getByRole('alert')).toHaveText(
    'File too large (max 25 MB).Not added: video.mov',
  );
  await clickButtons(page, 'Save');
  await expectGridDates(page, 'Trip', ['11 May']);

  await page.reload();

  await openEvent(page, '11 May', 'Trip');
  await expect(getButton(page, 'icon.png').locator('img')).toHaveJSProperty('naturalWidth', 1024);
  await expect(getButton(page, 'video.mov')).toBeHidden();
  await clickButtons(page, 'Edit');
  await expect(getField(page, 'URL')).toHaveValue('https://example.com/plan');
});

test('11: deleting a color in use asks for its replacement', async ({ page }) => {
  await openApp(page, {
    events: [buildEvent({ start: '2027-05-18T10:00', colorId: DEFAULT_COLORS[1].id })],
  });
  await clickButtons(page, 'Settings', 'Work', 'Delete');
  await expect(page.getByText('“Work” is used by 1 event')).toBeVisible();
  await clickButtons(page, 'Move to Personal');
  await expect(getButton(page, 'Work')).toBeHidden();
  await page.reload();
  await expect(getVisibleText(page, 'Event')).toHaveCSS('background-color', PERSONAL_TINT);
});
