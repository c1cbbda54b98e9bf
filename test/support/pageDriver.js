import { expect } from '@playwright/test';

/** Tuesday, 11 May 2027, 08:20 in Berlin. */
const BROWSER_NOW = new Date('2027-05-11T06:20Z');

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getOption = (page, name) => page.getByRole('radio', { name, exact: true });
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** `date` is written like '11 May'. */
export const getDayCell = (page, date) => getButton(page, new RegExp(`^\\w+day, ${date} \\d{4}`));

/** Opens the app with `events` in storage. A reload keeps what the app has stored since. */
export async function openApp(page, { query = '', events = [] } = {}) {
  await page.clock.setSystemTime(BROWSER_NOW);
  await page.addInitScript(
    (lines) => {
      if (lines && localStorage.length === 0) localStorage.setItem('dayribbon/events/0', lines);
    },
    events.map((event) => JSON.stringify(event)).join('\n'),
  );
  await page.goto(`/${query}`);
  await expect(getDayCell(page, '11 May')).toBeVisible();
}

export async function clickButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export async function openEvent(page, date, title) {
  await getDayCell(page, date).click();
  await clickButtons(page, new RegExp(`^${title},`));
}

export async function enterTime(page, label, text) {
  await clickButtons(page, new RegExp(`^${label}`));
  await getField(page, 'Type a time').fill(text);
  await clickButtons(page, 'Done');
}

export async function goToMonth(page, shortName) {
  await clickButtons(page, /^\w+ \d{4}$/);
  await getOption(page, shortName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function dragPointer(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}

/** Asserts the dates of the grid cells whose accessible name lists `title`. */
export async function expectGridDates(page, title, dates) {
  const cells = getButton(page, new RegExp(`^\\w+day, .*, ${title}(,|$)`));
  const readDates = () =>
    cells.evaluateAll((elements) => elements.map(({ ariaLabel }) => /\d+ \w+/.exec(ariaLabel)[0]));
  await expect.poll(readDates).toEqual(dates);
}

export async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await clickButtons(page, buttonName);
  await (await chooser).setFiles(files);
}
