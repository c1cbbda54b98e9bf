import { MAX_ATTACHMENT_BYTES } from '../../util/core/attachments';
import { createDuplicateDraft } from '../../util/core/eventDraft';
import { openStores } from '../../util/store/stores';
import { buildDraft, buildWeeklyRule, NOW } from '../support/calendar';
import { buildPickedFile, createTestServices } from '../support/services';

let services;
let stores;
let importer;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  services = createTestServices();
  stores = await openStores(services);
  importer = stores.attachments.createDraftImporter();
});

const getState = () => stores.calendar.getState();

function importFiles(files = [buildPickedFile('plan.pdf')], existingCount = 0) {
  return importer.importFiles(files, { existingCount, onProgress() {} });
}

async function countFiles() {
  await jest.runAllTimersAsync();
  return services.attachmentFiles.storedPaths.size;
}

function deleteEvent({ id, start }) {
  return getState().deleteEvent(id, { originalStart: start, scope: 'all' });
}

async function deleteEventWithoutUndo(event) {
  await deleteEvent(event);
  await getState().expireDeletion(getState().lastDeletion);
}

describe('importing', () => {
  test('accepts exactly 25 MB and rejects one byte more', async () => {
    const files = [
      buildPickedFile('over.pdf', MAX_ATTACHMENT_BYTES + 1),
      buildPickedFile('exact.pdf', 26_214_400),
    ];
    expect(await importFiles(files)).toMatchObject({
      attachments: [{ fileName: 'exact.pdf' }],
      rejections: [{ fileName: 'over.pdf', reason: 'tooLarge' }],
    });
  });

  test('rejects the eleventh attachment', async () => {
    const { rejections } = await importFiles(
      [buildPickedFile('10.pdf'), buildPickedFile('11.pdf')],
      9,
    );
    expect(rejections).toEqual([{ fileName: '11.pdf', reason: 'tooMany' }]);
  });

  test.each([
    ['../../Plan.PDF', '.pdf'],
    ['a.b/../c', ''],
  ])('stores %j under its id', async (fileName, extension) => {
    const { attachments } = await importFiles([buildPickedFile(fileName)]);
    expect(attachments[0].localPath).toBe(`attachments/${attachments[0].id}${extension}`);
  });

  test('deletes the cache copy of accepted and rejected files', async () => {
    const files = [
      buildPickedFile('small.pdf'),
      buildPickedFile('large.pdf', MAX_ATTACHMENT_BYTES + 1),
    ];
    await importFiles(files);
    expect(services.attachmentFiles.deletePickedFile.mock.calls).toEqual(
      files.map(({ uri }) => [uri]),
    );
  });

  test('a failed copy keeps the other files', async () => {
    services.attachmentFiles.copyPickedFile.mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await importFiles([buildPickedFile('a.pdf'), buildPickedFile('b.pdf')])).toMatchObject({
      attachments: [{ fileName: 'b.pdf' }],
      rejections: [{ fileName: 'a.pdf', reason: 'copyFailed' }],
    });
  });
});

describe('an unsaved file', () => {
  test('is deleted on Cancel, also while it is being copied', async () => {
    const pendingImport = importFiles();
    await importer.releaseFiles();
    expect((await pendingImport).attachments).toHaveLength(1);
    expect(await countFiles()).toBe(0);
  });

  test('is kept after a failed save until Cancel', async () => {
    const { attachments } = await importFiles();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(getState().addEvent(buildDraft({ attachments }))).rejects.toThrow();
    expect(await countFiles()).toBe(1);
    await importer.releaseFiles();
    expect(await countFiles()).toBe(0);
  });

  test('is kept while other events change', async () => {
    await importFiles();
    await getState().addEvent(buildDraft());
    expect(await countFiles()).toBe(1);
  });

  test('is deleted at the next launch', async () => {
    await importFiles();
    await openStores(services);
    expect(await countFiles()).toBe(0);
  });
});

describe('a saved file', () => {
  let series;

  beforeEach(async () => {
    const { attachments } = await importFiles();
    await getState().addEvent(buildDraft({ attachments, rule: buildWeeklyRule([5]) }));
    await importer.releaseFiles();
    [series] = getState().events;
  });

  test('is deleted once Undo has expired', async () => {
    await deleteEventWithoutUndo(series);
    expect(await countFiles()).toBe(0);
  });

  test('is restored with its event by Undo', async () => {
    await deleteEvent(series);
    await getState().undoDeletion();
    expect((await openStores(services)).calendar.getState().events).toEqual([series]);
    expect(await countFiles()).toBe(1);
  });

  test('is deleted at the next launch if the app closes during Undo', async () => {
    await deleteEvent(series);
    await openStores(services);
    expect(await countFiles()).toBe(0);
  });

  test('is deleted when an edit removes it', async () => {
    await getState().editEvent(series.id, {
      originalStart: series.start,
      scope: 'all',
      changes: { attachments: [] },
    });
    expect(await countFiles()).toBe(0);
  });

  test('is kept for a duplicate when the original is deleted', async () => {
    await getState().addEvent(createDuplicateDraft(series, series.start));
    await deleteEventWithoutUndo(series);
    expect(await countFiles()).toBe(1);
  });

  test.each([0, 1])('outlives half %i of a split, but not both halves', async (halfIndex) => {
    await getState().editEvent(series.id, {
      originalStart: '2027-01-22T10:00',
      scope: 'following',
      changes: { title: 'New' },
    });
    await deleteEventWithoutUndo(getState().events[halfIndex]);
    expect(await countFiles()).toBe(1);
    await deleteEventWithoutUndo(getState().events[0]);
    expect(await countFiles()).toBe(0);
  });

  test('is kept if storage comes up empty', async () => {
    services.storage.values.clear();
    await openStores(services);
    expect(await countFiles()).toBe(1);
  });
});
