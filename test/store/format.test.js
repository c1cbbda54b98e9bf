import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildEvent } from '../../dev/sampleRecords';
import { NEWER_FORMAT } from '../../util/core/storageErrors';
import { openStores } from '../../util/store/stores';
import format1 from '../fixtures/format1.json';
import { buildDraft, listStarts, NOW } from '../support/calendar';
import { createTestServices } from '../support/services';

function createServices(valuesByKey) {
  return createTestServices({ storage: createMemoryStorage(new Map(Object.entries(valuesByKey))) });
}

beforeAll(() => jest.useFakeTimers({ now: NOW }));

describe('format 1', () => {
  const parseFixture = (key) =>
    format1[`dayribbon/${key}`].split('\n').map((line) => JSON.parse(line));

  test('opens with every record', async () => {
    const { calendar, settings, holidays, damagedTables } = await openStores(
      createServices(format1),
    );
    expect(damagedTables).toEqual([]);
    expect(calendar.getState().events).toEqual([
      ...parseFixture('events/0'),
      ...parseFixture('staged/events/1'),
    ]);
    expect(calendar.getState().colors).toEqual(parseFixture('colors'));
    expect(settings.getState()).toMatchObject(parseFixture('settings')[0]);
    expect(holidays.getState()).toMatchObject({
      countries: parseFixture('holidayCountries'),
      holidayYears: parseFixture('holidays/DE/2027'),
      countryList: parseFixture('countryList')[0],
    });
  });

  test('expands to the same occurrences', async () => {
    const { calendar } = await openStores(createServices(format1));
    expect(listStarts(calendar.getState().events)).toEqual([
      '2027-01-31',
      '2027-03-02T16:00',
      '2027-03-31',
      '2027-05-11T10:00',
    ]);
  });
});

test('a first launch writes nothing', async () => {
  const services = createTestServices();
  await openStores(services);
  expect(services.storage.values.size).toBe(0);
});

test('the first write stores the format version', async () => {
  const services = createTestServices();
  await (await openStores(services)).calendar.getState().addEvent(buildDraft());
  expect(services.storage.values.get('dayribbon/version')).toBe('1');
});

test('a write to another table keeps the identity of the events', async () => {
  const { calendar } = await openStores(createServices(format1));
  const { events, saveColor } = calendar.getState();
  await saveColor({ name: 'Family', hex: '#C98116' });
  expect(calendar.getState().events).toBe(events);
});

test('a newer format is rejected and left unchanged', async () => {
  const valuesByKey = { ...format1, 'dayribbon/version': '2' };
  const services = createServices(valuesByKey);
  await expect(openStores(services)).rejects.toHaveProperty('code', NEWER_FORMAT);
  expect(Object.fromEntries(services.storage.values)).toEqual(valuesByKey);
});

describe('damage', () => {
  const validEvent = buildEvent({ start: '2027-03-01T09:00' });

  test.each([
    ['truncated JSON', '{"id":"x","title":"Den'],
    ['null', 'null'],
    ['an invalid date', JSON.stringify({ ...validEvent, start: '2027-13-01T09:00' })],
    ['an unknown zone', JSON.stringify({ ...validEvent, timeZone: 'Nowhere/City' })],
    ['an invalid rule', JSON.stringify({ ...validEvent, rule: { freq: 'daily', interval: 0 } })],
    ['an invalid exception', JSON.stringify({ ...validEvent, exceptions: [null] })],
  ])('a line with %s is reported and the rest of its bucket loads', async (_, line) => {
    const stores = await openStores(
      createServices({ 'dayribbon/events/0': `${line}\n${JSON.stringify(validEvent)}` }),
    );
    expect(stores.damagedTables).toEqual(['events']);
    expect(stores.calendar.getState().events).toEqual([validEvent]);
  });

  test.each([
    ['events/0', ({ calendar }) => calendar.getState().addEvent(buildDraft())],
    ['colors', ({ calendar }) => calendar.getState().saveColor({ name: 'Club', hex: '#8B5CC7' })],
    ['settings', ({ settings }) => settings.getState().updateSettings({ theme: 'dark' })],
  ])('a write to %s keeps its damaged line', async (key, applyChange) => {
    const services = createServices({ [`dayribbon/${key}`]: '{"damaged' });
    await applyChange(await openStores(services));
    expect(services.storage.values.get(`dayribbon/${key}`)).toMatch(/^\{"damaged\n\{/);
  });
});
