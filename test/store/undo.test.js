import { openStores } from '../../util/store/stores';
import { buildMondaySeries, NOW } from '../support/calendar';
import { createTestServices, readStoredEvents, seedEvents } from '../support/services';

const exceptions = [
  { originalStart: '2027-03-22T09:00', kind: 'modified', override: { title: 'Own' } },
];
const series = buildMondaySeries({ count: 6 }, { exceptions });

async function deleteInScope(scope) {
  jest.useFakeTimers({ now: NOW });
  const services = createTestServices();
  await seedEvents(services, [series]);
  const actions = (await openStores(services)).calendar.getState();
  await actions.deleteEvent(series.id, { originalStart: '2027-03-15T09:00', scope });
  return { services, actions };
}

test.each(['this', 'following', 'all'])(
  'Undo of scope %s restores the series exactly',
  async (scope) => {
    const { services, actions } = await deleteInScope(scope);
    await actions.undoDeletion();
    expect(await readStoredEvents(services)).toEqual([series]);
  },
);

test('Undo does not overwrite a later edit', async () => {
  const { services, actions } = await deleteInScope('this');
  await actions.editEvent(series.id, {
    originalStart: series.start,
    scope: 'all',
    changes: { title: 'New' },
  });
  await actions.undoDeletion();
  expect(await readStoredEvents(services)).toMatchObject([{ title: 'New' }]);
});
