import * as fc from 'fast-check';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { openStores } from '../../util/store/stores';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { buildDraft, buildMondaySeries, listOccurrences, NOW } from '../support/calendar';
import { createFaultyStorage, FAULT_MODES } from '../support/faultyStorage';
import { createTestServices, seedEvents } from '../support/services';

// Notes of this length give each event its own bucket, so that most changes span several keys.
const LONG_NOTES = 'x'.repeat(5000);

const OPERATIONS = {
  add: (state) => state.addEvent(buildDraft({ colorId: state.colors[0].id })),
  edit: (state, { eventId, originalStart }) =>
    state.editEvent(eventId, { originalStart, scope: 'this', changes: { title: 'Edited' } }),
  split: (state, { eventId, originalStart }) =>
    state.editEvent(eventId, { originalStart, scope: 'following', changes: { title: 'Split' } }),
  deleteOne: (state, { eventId, originalStart }) =>
    state.deleteEvent(eventId, { originalStart, scope: 'this' }),
  deleteAll: (state, { eventId, originalStart }) =>
    state.deleteEvent(eventId, { originalStart, scope: 'all' }),
  undo: (state) => state.undoDeletion(),
  replaceColor: ({ colors, deleteColor, saveColor }) =>
    colors.length > 1
      ? deleteColor(colors[0].id, colors[1].id)
      : saveColor({ name: 'New', hex: '#C98116' }),
};

const sequences = fc.sample(
  fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(100)), {
    minLength: 6,
    maxLength: 6,
  }),
  { ...PROPERTY_OPTIONS, numRuns: 15 },
);

function getSnapshot({ calendar }) {
  const { events, colors } = calendar.getState();
  return { colors, events: [...events].sort((a, b) => a.id.localeCompare(b.id)) };
}

async function readSnapshot(values) {
  return getSnapshot(
    await openStores(createTestServices({ storage: createMemoryStorage(values) })),
  );
}

/** Runs `sequence`. A rejected operation must leave the published state unchanged. */
async function runSequence(sequence, storage) {
  const stores = await openStores(createTestServices({ storage }));
  for (const [name, index] of sequence) {
    const state = stores.calendar.getState();
    const occurrences = listOccurrences(state.events);
    await OPERATIONS[name](state, occurrences[index % occurrences.length]).catch((error) => {
      expect(error.message).toMatch(/^Injected fault/);
      expect(stores.calendar.getState()).toBe(state);
    });
  }
  return getSnapshot(stores);
}

let initialValues;

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  const services = createTestServices();
  const buildSeries = (_, index) =>
    buildMondaySeries({ count: 4 }, { id: `series-${index}`, notes: LONG_NOTES });
  await seedEvents(services, Array.from({ length: 7 }, buildSeries));
  initialValues = services.storage.values;
});

/** Calls `assertResult(values, confirmedSnapshot)` for a fault at each write of each sequence. */
async function injectEachFault(mode, assertResult) {
  for (const sequence of sequences) {
    for (let faultIndex = 0; ; faultIndex++) {
      const storage = createFaultyStorage(new Map(initialValues), { ...mode, faultIndex });
      await assertResult(storage.values, await runSequence(sequence, storage));
      if (storage.writeCount <= faultIndex) break;
    }
  }
}

test.each(Object.entries(FAULT_MODES))(
  'after %s, storage holds exactly the confirmed changes',
  (_, mode) =>
    injectEachFault(mode, async (values, confirmedSnapshot) => {
      expect(await readSnapshot(values)).toEqual(confirmedSnapshot);
    }),
);

test('after a crash, the next launch can write without reviving the interrupted change', () =>
  injectEachFault(FAULT_MODES.crash, async (values) => {
    const confirmedSnapshot = await runSequence(
      [
        ['split', 9],
        ['add', 0],
      ],
      createMemoryStorage(values),
    );
    expect(await readSnapshot(values)).toEqual(confirmedSnapshot);
  }));

test('concurrent saves are all stored', async () => {
  const services = createTestServices();
  const { addEvent } = (await openStores(services)).calendar.getState();
  await Promise.all([addEvent(buildDraft()), addEvent(buildDraft()), addEvent(buildDraft())]);
  expect((await readSnapshot(services.storage.values)).events).toHaveLength(3);
});
