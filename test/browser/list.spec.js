import { expect, test } from '@playwright/test';
import { buildEvent, buildRule } from '../../dev/sampleRecords';
import {
  clickButtons,
  getButton,
  getField,
  getOption,
  goToMonth,
  openApp,
} from '../support/pageDriver';

const DAILY_EVENT = buildEvent({ start: '2020-01-01T08:00', rule: buildRule('daily') });

async function openList(page, options) {
  await openApp(page, options);
  await getOption(page, 'List').click();
  await expect(page.getByRole('heading', { name: /Today/ })).toBeInViewport();
  await page.mouse.move(200, 400);
}

/** Scrolls `stepCount` times, and returns how far the row at the list's center moved each time. */
function measureRowMovements(page, { stepPixels, stepCount }) {
  return page.evaluate(
    async ([pixels, count]) => {
      let list = document.elementFromPoint(200, 450);
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const getTop = (row) => row?.getBoundingClientRect().top;
      const listRows = () => [...list.querySelectorAll('[role=button]')];
      const movements = [];
      for (let step = 0; step < count; step++) {
        const row = listRows().find((candidate) => Math.abs(getTop(candidate) - 450) < 100);
        const [label, top] = [row.ariaLabel, getTop(row)];
        list.scrollBy(0, pixels);
        await new Promise((resolve) => setTimeout(resolve, 80));
        movements.push(getTop(listRows().find(({ ariaLabel }) => ariaLabel === label)) - top);
      }
      return movements;
    },
    [stepPixels, stepCount],
  );
}

test('opens with today as the top row', async ({ page }) => {
  await openList(page, { events: [DAILY_EVENT] });
  await expect(getButton(page, /, 11 May 2027/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /, 10 May 2027/)).not.toBeInViewport();
});

for (const stepPixels of [-250, 250]) {
  test(`loading days while scrolling by ${stepPixels} moves no row`, async ({ page }) => {
    await openList(page, { events: [DAILY_EVENT] });
    await page.mouse.wheel(0, stepPixels);
    const movements = await measureRowMovements(page, { stepPixels, stepCount: 45 });
    expect(new Set(movements.slice(3))).toEqual(new Set([-stepPixels]));
    await expect(getButton(page, /^November 202[67]$/)).toBeVisible();
  });
}

test('a lone event three years away is followed by the end note', async ({ page }) => {
  await openList(page, { events: [buildEvent({ title: 'Passport', start: '2030-05-11' })] });
  await expect(getButton(page, /^Passport/)).toBeInViewport();
  await expect(page.getByText('Nothing more planned')).toBeInViewport();
});

test('switching mode keeps a month without events', async ({ page }) => {
  await openApp(page, { events: [buildEvent({ start: '2027-12-01' })] });
  await goToMonth(page, 'Sep');
  await getOption(page, 'List').click();
  await expect(page.getByText('Nothing planned this month')).toBeInViewport();
  await getOption(page, 'Grid').click();
  await expect(getButton(page, 'September 2027')).toBeVisible();
});

test('the scroll position survives a deletion', async ({ page }) => {
  await openList(page, { events: [DAILY_EVENT] });
  await page.mouse.wheel(0, 2700);
  await clickButtons(page, /, 25 June 2027/, 'Delete', 'This event');
  await expect(getButton(page, /, 24 June 2027/)).toBeInViewport();
  await expect(getButton(page, /, 25 June 2027/)).toBeHidden();
});

test('Today returns from another month', async ({ page }) => {
  await openList(page, { events: [DAILY_EVENT] });
  await goToMonth(page, 'Dec');
  await clickButtons(page, 'Today');
  await expect(getButton(page, /, 11 May 2027/)).toBeInViewport();
});

test('an empty list shows the whole section for today', async ({ page }) => {
  await openList(page);
  await expect(page.getByRole('heading', { name: /Today/ })).toBeInViewport({ ratio: 1 });
});

test('the list stays on today when holidays arrive around it', async ({ page }) => {
  await openList(page);
  await clickButtons(page, 'Settings', 'Add country', /^Germany/);
  await expect(page.getByText('Fetched today')).toBeVisible();
  await clickButtons(page, 'Back');
  await expect(page.getByText('Pfingstmontag').first()).toBeAttached();
  await expect(page.getByRole('heading', { name: /Today/ })).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'May 2027')).toBeVisible();
});

test('after Save the list shows the date of the event', async ({ page }) => {
  await openList(page, { events: [DAILY_EVENT] });
  await clickButtons(page, 'Add event');
  await getField(page, 'Title').fill('Haircut');
  await clickButtons(page, /^Start date/, 'Next month');
  await getOption(page, 'Friday, 25 June 2027').click();
  await clickButtons(page, 'Save');
  await expect(getButton(page, /^Haircut/)).toBeInViewport();
  await expect(getButton(page, 'June 2027')).toBeVisible();
});

test('holidays that arrive above the first row do not move it', async ({ page }) => {
  await openList(page, { query: '?holidays=slow' });
  await clickButtons(page, 'Settings', 'Add country', /^Germany/);
  await expect(page.getByText('Fetched today')).toBeVisible();
  await clickButtons(page, 'Back');
  await page.getByRole('heading', { name: /Today/ }).hover();
  await page.mouse.wheel(0, -2000);
  await expect(page.getByText('Nothing earlier')).toBeInViewport();
  await expect(page.getByText('Nothing earlier')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Friday, 1 January 2027' })).toBeInViewport();
});

test('a yearly series scrolls on beyond the rows loaded at first', async ({ page }) => {
  await openList(page, {
    events: [buildEvent({ start: '2027-06-01', rule: buildRule('yearly') })],
  });
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getButton(page, /^June 21\d\d$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 15_000 });
});
