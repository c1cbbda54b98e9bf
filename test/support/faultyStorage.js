import { createMemoryStorage } from '../../dev/memoryStorage';

export const FAULT_MODES = {
  crash: { isPermanent: true, isApplied: false },
  'one rejected write': { isPermanent: false, isApplied: false },
  'one write that is applied but rejects': { isPermanent: false, isApplied: true },
};

/** Storage whose write number `faultIndex` fails, and with `isPermanent` every later one too. */
export function createFaultyStorage(values, { faultIndex, isPermanent, isApplied }) {
  const storage = createMemoryStorage(values);
  storage.writeCount = 0;
  for (const method of ['setItem', 'removeItem']) {
    const applyWrite = storage[method];
    storage[method] = async (...args) => {
      const writeIndex = storage.writeCount++;
      const isFaulty = isPermanent ? writeIndex >= faultIndex : writeIndex === faultIndex;
      if (!isFaulty || isApplied) await applyWrite(...args);
      if (isFaulty) throw new Error(`Injected fault at write ${writeIndex}`);
    };
  }
  return storage;
}
