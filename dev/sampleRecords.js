import { DEFAULT_COLORS } from '../util/core/colors';

export const SAMPLE_ID_PREFIX = 'sample-';

export const SAMPLE_COLORS = [
  ...DEFAULT_COLORS,
  { id: `${SAMPLE_ID_PREFIX}family`, name: 'Family', hex: '#C98116', sortOrder: 2 },
  { id: `${SAMPLE_ID_PREFIX}club`, name: 'Club', hex: '#8B5CC7', sortOrder: 3 },
];

export function buildRule(freq, fields) {
  return { freq, interval: 1, byWeekday: [], weekStart: 1, ...fields };
}

/** Returns a complete event. A date-only `start` makes it all-day. */
export function buildEvent({ start, end = start, ...fields }) {
  return {
    id: 'event',
    title: 'Event',
    allDay: !start.includes('T'),
    start,
    end,
    timeZone: 'Europe/Berlin',
    colorId: DEFAULT_COLORS[0].id,
    location: null,
    url: null,
    notes: null,
    rule: null,
    exceptions: [],
    attachments: [],
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}
