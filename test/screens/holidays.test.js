import { act, screen } from '@testing-library/react-native';
import { MS_PER_DAY } from '../../util/core/days';
import {
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  returnToForeground,
  selectOption,
} from '../support/appDriver';
import { buildHoliday, NOW } from '../support/calendar';

let services;
let getHolidays;

beforeEach(async () => {
  services = await launchApp();
  ({ getHolidays } = services.holidayService);
  await pressButton('Settings');
});

const listRequestedYears = () => getHolidays.mock.calls.map(([, year]) => year);

async function addCountry(name = 'Germany') {
  await pressButton('Add country');
  await pressButton(new RegExp(name));
}

async function setOnline(isOnline) {
  act(() => services.subscribeToNetwork.mock.lastCall[0](isOnline));
  await flushUpdates();
}

test('nothing is fetched before the country list is opened', () => {
  expect(services.holidayService.listCountries).not.toHaveBeenCalled();
  expect(getHolidays).not.toHaveBeenCalled();
});

test('each viewed year and the next is fetched once', async () => {
  await addCountry();
  await pressButton('Back');
  await pressButton('January 2027');
  await pressButton('Next year');
  await selectOption('Jun');
  await pressButton('Today');
  await relaunchApp(services);
  expect(listRequestedYears()).toEqual([2026, 2027, 2028, 2029]);
});

test.each([
  [29, []],
  [31, [2027, 2028]],
])('returning after %i days refreshes %j', async (dayCount, expected) => {
  await addCountry();
  await pressButton('Back');
  await pressButton('January 2027');
  await selectOption('Jun');
  getHolidays.mockClear();
  jest.setSystemTime(NOW + dayCount * MS_PER_DAY);
  await returnToForeground();
  expect(listRequestedYears()).toEqual(expected);
});

test('an expired cache is refreshed on reconnecting', async () => {
  await addCountry();
  await setOnline(false);
  getHolidays.mockClear();
  jest.setSystemTime(NOW + 31 * MS_PER_DAY);
  await setOnline(true);
  expect(listRequestedYears()).toContain(2027);
});

test('a failed refresh at launch keeps the cache and offers Retry', async () => {
  await addCountry('Japan');
  jest.setSystemTime(NOW + 31 * MS_PER_DAY);
  getHolidays.mockRejectedValueOnce(new Error('Status 500'));
  await relaunchApp(services);
  expect(screen.getByText('建国記念の日')).toBeOnTheScreen();
  await pressButton('Settings');
  await pressButton('Retry');
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a country added offline says so, and is fetched on reconnecting', async () => {
  await addCountry();
  await setOnline(false);
  await addCountry('Japan');
  expect(screen.getByText('Holidays unavailable offline')).toBeOnTheScreen();
  await setOnline(true);
  expect(screen.getAllByText('Fetched today')).toHaveLength(2);
});

test('an uncovered country has no data and no Retry', async () => {
  await addCountry('Antarctica');
  expect(screen.getByText(/No holiday data/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a hidden country is not in the grid', async () => {
  await addCountry();
  await pressControl('switch', 'Show Germany');
  await pressButton('Back');
  expect(screen.getByLabelText('Friday, 1 January 2027')).toBeOnTheScreen();
});

test('a country removed during its fetch stays removed', async () => {
  const resolvers = [];
  getHolidays.mockImplementation(() => new Promise((resolve) => resolvers.push(resolve)));
  await addCountry();
  await pressButton(/^Germany/);
  await pressButton('Remove');
  resolvers.forEach((resolve) => resolve([buildHoliday('2027-01-01', 'Neujahr')]));
  await flushUpdates();
  expect([...services.storage.values.keys()].filter((key) => /holiday/.test(key))).toEqual([]);
});

test('a country that is removed and added again is fetched again', async () => {
  await addCountry();
  await pressButton(/^Germany/);
  await pressButton('Remove');
  await addCountry();
  expect(screen.getByText('Fetched today')).toBeOnTheScreen();
});
