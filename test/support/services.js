import { createFakeHolidayService } from '../../dev/fakeHolidayService';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { openDatabase } from '../../util/store/database';
import { planBucketWrites } from '../../util/store/eventBuckets';
import { BERLIN } from './calendar';

export const DEFAULT_LOCALE = {
  zone: BERLIN,
  regionCode: 'DE',
  isDayFirst: true,
  uses24HourClock: true,
  weekStart: 1,
};

export function buildPickedFile(fileName, sizeBytes = 1000) {
  const mimeType = fileName.endsWith('.jpg') ? 'image/jpeg' : 'application/pdf';
  return { uri: `picked:${sizeBytes}`, fileName, mimeType };
}

function createFakeAttachmentFiles() {
  const storedPaths = new Set();
  return {
    storedPaths,
    measurePickedFile: async (uri) => Number(uri.split(':')[1]),
    copyPickedFile: jest.fn(async (uri, localPath) => storedPaths.add(localPath)),
    deletePickedFile: jest.fn(async () => {}),
    deleteFile: async (localPath) => storedPaths.delete(localPath),
    findFileUri: async (localPath) => (storedPaths.has(localPath) ? `file:///${localPath}` : null),
    openFile: jest.fn(async () => {}),
  };
}

export function createTestServices(overrides) {
  const { listCountries, getHolidays } = createFakeHolidayService();
  return {
    storage: createMemoryStorage(),
    attachmentFiles: createFakeAttachmentFiles(),
    crashReporter: { record: jest.fn() },
    holidayService: { listCountries: jest.fn(listCountries), getHolidays: jest.fn(getHolidays) },
    filePickers: {
      requestPhotoAccess: jest.fn(async () => true),
      pickPhotos: jest.fn(),
      pickDocuments: jest.fn(),
    },
    links: { openWebPage: jest.fn(), openMap: jest.fn(), openSystemSettings: jest.fn() },
    readLocale: jest.fn(() => DEFAULT_LOCALE),
    subscribeToNetwork: jest.fn((listener) => {
      listener(true);
      return () => {};
    }),
    ...overrides,
  };
}

export async function seedEvents({ storage, crashReporter }, events) {
  const database = await openDatabase(storage, crashReporter.record);
  await database.writeRecords(planBucketWrites(database, [], events));
}

export async function readStoredEvents({ storage, crashReporter }) {
  return (await openDatabase(storage, crashReporter.record)).readTable('events');
}
