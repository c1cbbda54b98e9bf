import { Buffer } from 'node:buffer';
import { generateCalendar } from '../../dev/generatedCalendar';
import { parseDay } from '../../util/core/days';
import { describeWriteError } from '../../util/core/storageErrors';
import { openStores } from '../../util/store/stores';
import { BERLIN, buildDraft, buildMondaySeries, listOccurrences, NOW } from '../support/calendar';
import { createTestServices, readStoredEvents, seedEvents } from '../support/services';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
// Three bytes of UTF-8 for each character.
const LONGEST_NOTES = '予'.repeat(10_000);

function createAndroidServices() {
  const services = createTestServices();
  const { multiGet } = services.storage;
  services.storage.multiGet = async (keys) => {
    const entries = await multiGet(keys);
    if (entries.some(([, value]) => Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return entries;
  };
  return services;
}

const generateEvents = (eventCount) =>
  generateCalendar({ eventCount, seed: 3, today: parseDay('2027-01-08'), zone: BERLIN });

beforeAll(() => jest.useFakeTimers({ now: NOW }));

test('20,000 events, 200 in a row with the longest notes, load within the Android limit', async () => {
  const services = createAndroidServices();
  const events = generateEvents(20_000).map((event, index) =>
    index < 200 ? { ...event, notes: LONGEST_NOTES } : event,
  );
  await seedEvents(services, events);
  expect(await readStoredEvents(services)).toEqual(events);
});

test.each([20, 20_000])('a save among %i events writes one bounded value', async (eventCount) => {
  const services = createTestServices();
  await seedEvents(services, generateEvents(eventCount));
  const { calendar } = await openStores(services);
  const setItem = jest.spyOn(services.storage, 'setItem');

  await calendar.getState().addEvent(buildDraft());

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0][1].length).toBeLessThan(8100);
});

test('a series is refused before it outgrows the Android limit', async () => {
  const services = createAndroidServices();
  const series = buildMondaySeries({ count: 80 });
  await seedEvents(services, [series]);
  const { calendar } = await openStores(services);

  const errors = [];
  for (const { originalStart } of listOccurrences([series], { to: '2029-01-01' })) {
    const edit = { originalStart, scope: 'this', changes: { notes: LONGEST_NOTES } };
    await calendar
      .getState()
      .editEvent(series.id, edit)
      .catch((error) => errors.push(error));
  }

  expect(describeWriteError(errors[0])).toMatch(/too much text/);
  expect(await readStoredEvents(services)).toEqual(calendar.getState().events);
});
