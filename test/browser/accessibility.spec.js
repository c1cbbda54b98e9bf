import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import {
  chooseFiles,
  clickButtons,
  getButton,
  getDayCell,
  getField,
  getOption,
  openApp,
} from '../support/pageDriver';

const DETAIL_STEPS = [/, 11 May 2027/, /^Team sync/];

// A step is a button name or a function of the page.
const SCREEN_STEPS = {
  grid: ['Settings', 'Add country', /^Germany/, 'Back'],
  list: [(page) => getOption(page, 'List').click()],
  'month chooser': ['May 2027'],
  'Day sheet': [/, 11 May 2027/],
  detail: DETAIL_STEPS,
  'scope prompt': [...DETAIL_STEPS, 'Delete'],
  'Undo toast': [...DETAIL_STEPS, 'Delete', 'This event'],
  'editor with an error': ['Add event', 'Save'],
  'date chooser': ['Add event', /^Start date/],
  'time chooser': ['Add event', /^End time/],
  'recurrence picker': [...DETAIL_STEPS, 'Edit', /^Repeat/],
  preview: ['Add event', (page) => chooseFiles(page, 'Files', 'assets/icon.png'), 'icon.png'],
  search: ['Search', (page) => getField(page, 'Search events').fill('s')],
  settings: ['Settings', 'Add country', /^Germany/],
  'color sheet': ['Settings', 'Work'],
  'country list': ['Settings', 'Add country'],
  'country sheet': ['Settings', 'Add country', /^Germany/, 'Germany Fetched today'],
};

async function openScreen(page, steps) {
  await openApp(page, { query: '?sample' });
  for (const step of steps)
    await (typeof step === 'function' ? step(page) : clickButtons(page, step));
  await page.waitForTimeout(600);
}

for (const [screenName, steps] of Object.entries(SCREEN_STEPS)) {
  test(`${screenName} has no serious axe finding in either theme`, async ({ page }) => {
    await openScreen(page, steps);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`);
      expect(findings).toEqual([]);
    }
  });

  test(`${screenName} has touch targets of 44 points`, async ({ page }) => {
    await openScreen(page, steps);
    const controls = page.locator(
      'button, input, [role=radio], [role=checkbox], [role=switch], [role=link]',
    );
    const sizes = await controls
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements.map((element) => Math.min(element.offsetWidth, element.offsetHeight)),
      );
    expect(Math.min(...sizes)).toBe(44);
  });
}

test('a sheet holds the keyboard focus', async ({ page }) => {
  await openApp(page);
  await getDayCell(page, '11 May').click();
  await getButton(page, 'Add').focus();
  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});
