import { iso31662 } from 'iso-3166';
import { memoize } from '../../util/core/memoize';

/** Returns the ISO 3166-2 name of `regionCode` without annotations, or the code if unknown. */
export const getRegionName = memoize((regionCode) => {
  const region = iso31662.find(({ code }) => code === regionCode);
  return region ? region.name.replace(/\s*(\[.*|\*)$/, '') : regionCode;
});
