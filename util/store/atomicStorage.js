/**
 * All-or-nothing writes of several keys over AsyncStorage, whose multiSet is not atomic on iOS.
 *
 * Such a write stages each value under a second key, then sets the commit marker, then moves the
 * staged values to their keys. A reader uses staged values only if the marker exists.
 */
const NAMESPACE = 'dayribbon/';
const STAGED_PREFIX = 'staged/';
const COMMIT_KEY = 'commit';

/** Writing this value removes the key. */
const EMPTY_VALUE = '';

const toStagedKey = (key) => STAGED_PREFIX + key;

function planRollForward(entries) {
  const moves = entries.flatMap(([key, value]) => [
    [key, value],
    [toStagedKey(key), EMPTY_VALUE],
  ]);
  return [...moves, [COMMIT_KEY, EMPTY_VALUE]];
}

function planRollBack(entries) {
  return [[COMMIT_KEY, EMPTY_VALUE], ...entries.map(([key]) => [toStagedKey(key), EMPTY_VALUE])];
}

async function readEntries(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
  const entries = await storage.multiGet(keys);
  return entries.map(([key, value]) => [key.slice(NAMESPACE.length), value ?? null]);
}

/** Reads all values and writes nothing. Calls to `write` must not overlap. */
export async function openAtomicStorage(storage, reportError) {
  const storedEntries = await readEntries(storage);
  const values = new Map(storedEntries.filter(([key]) => !key.startsWith(STAGED_PREFIX)));
  const stagedEntries = storedEntries
    .filter(([key, value]) => key.startsWith(STAGED_PREFIX) && value !== null)
    .map(([key, value]) => [key.slice(STAGED_PREFIX.length), value]);

  // The operations that make storage equal to `values`. They must succeed before the next write.
  let recoverySteps = [];
  if (values.delete(COMMIT_KEY)) {
    applyEntries(stagedEntries);
    recoverySteps = planRollForward(stagedEntries);
  } else if (stagedEntries.length > 0) {
    recoverySteps = planRollBack(stagedEntries);
  }

  function applyEntries(entries) {
    for (const [key, value] of entries) {
      if (value === EMPTY_VALUE) values.delete(key);
      else values.set(key, value);
    }
  }

  function writeValue(key, value) {
    return value === EMPTY_VALUE
      ? storage.removeItem(NAMESPACE + key)
      : storage.setItem(NAMESPACE + key, value);
  }

  async function runRecoverySteps() {
    while (recoverySteps.length > 0) {
      await writeValue(...recoverySteps[0]);
      recoverySteps.shift();
    }
  }

  async function commitEntry([key, value]) {
    // A rejected write can still take effect: iOS updates its manifest in memory first.
    recoverySteps = [[key, values.get(key) ?? EMPTY_VALUE]];
    await writeValue(key, value);
    recoverySteps = [];
  }

  async function commitEntries(entries) {
    recoverySteps = planRollBack(entries);
    await storage.multiSet(entries.map(([key, value]) => [NAMESPACE + toStagedKey(key), value]));
    await writeValue(COMMIT_KEY, '1');
    recoverySteps = planRollForward(entries);
  }

  async function write(entries) {
    await runRecoverySteps();
    try {
      await (entries.length === 1 ? commitEntry(entries[0]) : commitEntries(entries));
      applyEntries(entries);
    } finally {
      await runRecoverySteps().catch(reportError);
    }
  }

  return { values, write };
}
