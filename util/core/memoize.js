/**
 * Caches `compute(key)`, which must not return undefined.
 * Pass a WeakMap as `cache` to key on the identity of an immutable record.
 */
export function memoize(compute, cache = new Map()) {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
