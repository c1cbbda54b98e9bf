import { getDay } from '../util/core/days';
import { getWallTimeAt } from '../util/core/zones';
import { openDatabase } from '../util/store/database';
import { planBucketWrites } from '../util/store/eventBuckets';
import { generateCalendar } from './generatedCalendar';
import { createSampleCalendar } from './sampleCalendar';
import { SAMPLE_COLORS, SAMPLE_ID_PREFIX } from './sampleRecords';

const SEEDED_SAMPLE_KEY = 'dayribbon-dev/sample';

/**
 * Replaces the sample events in storage and keeps all others. `sample` is an event count, or ''
 * for the realistic calendar. Repeating the same `sample` changes nothing, so edits survive.
 */
export async function seedSample({ storage, readLocale, crashReporter }, sample) {
  const [[, seededSample]] = await storage.multiGet([SEEDED_SAMPLE_KEY]);
  if (seededSample === sample) return;

  const { zone } = readLocale();
  const today = getDay(getWallTimeAt(Date.now(), zone));
  const events = /^\d+$/.test(sample)
    ? generateCalendar({ eventCount: Number(sample), seed: 1, today, zone })
    : createSampleCalendar({ today, zone });

  const database = await openDatabase(storage, crashReporter.record);
  const previousEvents = database
    .readTable('events')
    .filter(({ id }) => id.startsWith(SAMPLE_ID_PREFIX));
  const storedColors = database.readRecords('colors');
  await database.writeRecords({
    ...planBucketWrites(database, previousEvents, events),
    colors: storedColors.length > 0 ? storedColors : SAMPLE_COLORS,
  });
  await storage.setItem(SEEDED_SAMPLE_KEY, sample);
}
