import { getWeekday, toIsoDate } from '../util/core/days';
import { buildEvent, buildRule, SAMPLE_COLORS, SAMPLE_ID_PREFIX } from './sampleRecords';

const [PERSONAL, WORK, FAMILY, CLUB] = SAMPLE_COLORS.map(({ id }) => id);

/** Returns a realistic calendar around `today`. */
export function createSampleCalendar({ today, zone }) {
  const buildTimes = (dayOffset, startTime, endTime) => ({
    start: `${toIsoDate(today + dayOffset)}T${startTime}`,
    end: `${toIsoDate(today + dayOffset)}T${endTime}`,
  });
  const buildDates = (dayOffset, dayCount = 1) => ({
    start: toIsoDate(today + dayOffset),
    end: toIsoDate(today + dayOffset + dayCount - 1),
  });
  const buildWeeklyRule = (dayOffset, interval = 1) =>
    buildRule('weekly', { interval, byWeekday: [getWeekday(today + dayOffset)] });

  // prettier-ignore
  const rows = [
    ['Team sync', WORK, buildTimes(-28, '09:00', '09:30'), {
      rule: buildWeeklyRule(0, 2),
      location: 'Room 4, Harbour Road 8',
      url: 'https://example.com/agenda',
      notes: 'Bring the roadmap draft and the open questions from last time.',
    }],
    ['Dentist', PERSONAL, buildTimes(0, '10:00', '11:00'), { location: 'Linden Street 12' }],
    ['Lunch', FAMILY, buildTimes(0, '12:30', '13:30'), { location: 'Canal Café' }],
    ['Interview', WORK, buildTimes(0, '15:00', '16:00')],
    ['Choir', CLUB, buildTimes(0, '19:00', '20:30'), { location: 'Town hall' }],
    ['Swim', CLUB, buildTimes(-54, '07:00', '08:00'), { rule: buildWeeklyRule(2), location: 'City pool' }],
    ['Lisbon trip', FAMILY, buildDates(3, 5)],
    ['Design summit', WORK, buildDates(15, 3), { location: 'Congress centre' }],
    ['Rent', PERSONAL, buildDates(-90), { rule: buildRule('monthly', { byMonthDay: 3 }) }],
    ['Invoices', WORK, buildTimes(-90, '16:00', '17:00'), { rule: buildRule('monthly', { byMonthDay: 31 }) }],
    ['Birthday', FAMILY, buildDates(19), { rule: buildRule('yearly') }],
    ['Review', WORK, buildTimes(-6, '14:00', '15:00'), { location: 'Room 2' }],
    ['Brunch', FAMILY, buildTimes(-2, '10:30', '12:00')],
    ['Budget', WORK, buildTimes(8, '11:00', '12:00')],
    ['Market', PERSONAL, buildTimes(11, '09:00', '10:30')],
    ['NY call', WORK, buildTimes(22, '10:00', '10:45'), { timeZone: 'America/New_York' }],
    ['School visit', FAMILY, buildTimes(52, '16:00', '17:00'), {
      notes: 'Use the side entrance, and bring the student card and the signed form.',
    }],
    ['Dentist', PERSONAL, buildTimes(182, '10:00', '11:00'), { location: 'Linden Street 12' }],
    ['Dentist follow-up', PERSONAL, buildTimes(-27, '08:30', '09:00'), { location: 'Linden Street 12' }],
    ['Incident review', WORK, buildTimes(-159, '13:00', '14:00'), { location: 'Room 2' }],
  ];
  return rows.map(([title, colorId, times, fields], index) =>
    buildEvent({
      id: SAMPLE_ID_PREFIX + index,
      title,
      colorId,
      timeZone: zone,
      ...times,
      ...fields,
    }),
  );
}
