import { createAttachmentManager } from './attachmentManager';
import { createCalendarStore } from './calendarStore';
import { createClockStore } from './clockStore';
import { openDatabase } from './database';
import { createHolidayQueries } from './holidayQueries';
import { createHolidayStore } from './holidayStore';
import { createSettingsStore } from './settingsStore';
import { createViewStore } from './viewStore';

/** Loads storage and creates the stores of one App instance. Rejects if storage cannot be opened. */
export async function openStores(services) {
  const { storage, crashReporter, holidayService, attachmentFiles, readLocale } = services;
  const reportError = (error) => crashReporter.record(error);
  const database = await openDatabase(storage, reportError);

  const clock = createClockStore(readLocale);
  const calendar = createCalendarStore(database);
  const holidays = createHolidayStore(database);
  const attachments = createAttachmentManager({ database, calendar, attachmentFiles, reportError });
  await attachments.deleteUnusedFiles();

  return {
    clock,
    calendar,
    holidays,
    attachments,
    holidayQueries: createHolidayQueries(holidays, holidayService),
    settings: createSettingsStore(database, clock.getState().weekStart),
    view: createViewStore(clock),
    damagedTables: database.damagedTables,
  };
}
