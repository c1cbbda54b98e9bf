/**
 * Reads the UTC offset at an instant from Intl, with the options of the dayjs timezone plugin.
 * The plugin has no Hermes-safe call for that, and its result for a repeated wall time depends on
 * the current date.
 */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { MS_PER_MINUTE } from './days';
import { memoize } from './memoize';

dayjs.extend(timezone);

// Names for one zone that devices report. Hermes on iOS may accept only one name of each group.
const ZONE_ALIASES = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/New_York', 'US/Eastern'],
  ['America/Chicago', 'US/Central'],
  ['America/Denver', 'US/Mountain'],
  ['America/Los_Angeles', 'US/Pacific'],
];

const FORMAT_OPTIONS = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

/** Returns null if the engine does not accept `timeZone`. */
function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    return null;
  }
}

const findFormatter = memoize((zone) => {
  // Hermes on iOS accepts an unlisted name for the device's zone once it has been asked for it.
  dayjs.tz.guess();
  const names = ZONE_ALIASES.find((aliases) => aliases.includes(zone)) ?? [zone];
  return names.map(createFormatter).find(Boolean) ?? null;
});

export function isSupportedZone(zone) {
  return findFormatter(zone) !== null;
}

export function readOffset(instant, zone) {
  const parts = {};
  for (const { type, value } of findFormatter(zone).formatToParts(instant * MS_PER_MINUTE)) {
    parts[type] = value;
  }
  // With hour12: false, some engines format midnight as hour 24.
  const wallMs = Date.UTC(parts.year, parts.month - 1, parts.day, parts.hour % 24, parts.minute);
  return wallMs / MS_PER_MINUTE - instant;
}
