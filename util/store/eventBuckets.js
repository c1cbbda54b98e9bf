/**
 * Assigns events to the keys 'events/0', 'events/1' and so on.
 *
 * Buckets of bounded length keep the cost of a save constant. One key per event would not: iOS
 * keeps all values of up to 1,024 characters in one file, and rewrites that file on each change.
 */
import { measureRecord } from './database';

const BUCKET_LENGTH = 8000;
// An edited event stays in its bucket up to this length, so that most edits write one key.
const MAX_GROWN_BUCKET_LENGTH = 2 * BUCKET_LENGTH;

const getBucketKey = (bucketIndex) => `events/${bucketIndex}`;

function hasCapacity(bucket, event, maxLength) {
  const length = bucket.reduce((sum, record) => sum + measureRecord(record), measureRecord(event));
  return bucket.length === 0 || length <= maxLength;
}

/** Returns the changed buckets, by key, after `removedEvents` are replaced by `addedEvents`. */
export function planBucketWrites(database, removedEvents, addedEvents) {
  const changedIds = new Set([...removedEvents, ...addedEvents].map(({ id }) => id));
  const isChanged = ({ id }) => changedIds.has(id);
  const writes = {};
  const previousKeys = new Map();
  let lastIndex = 0;

  for (const key of database.listKeys('events')) {
    lastIndex = Math.max(lastIndex, Number(key.split('/')[1]));
    const bucket = database.readRecords(key);
    if (!bucket.some(isChanged)) continue;
    writes[key] = bucket.filter((event) => !isChanged(event));
    for (const { id } of bucket.filter(isChanged)) previousKeys.set(id, key);
  }

  const readBucket = (key) => writes[key] ?? database.readRecords(key);

  function selectKey(event) {
    const previousKey = previousKeys.get(event.id);
    if (previousKey && hasCapacity(readBucket(previousKey), event, MAX_GROWN_BUCKET_LENGTH)) {
      return previousKey;
    }
    if (!hasCapacity(readBucket(getBucketKey(lastIndex)), event, BUCKET_LENGTH)) lastIndex++;
    return getBucketKey(lastIndex);
  }

  for (const event of addedEvents) {
    const key = selectKey(event);
    writes[key] = [...readBucket(key), event];
  }
  return writes;
}
