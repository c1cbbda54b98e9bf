import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { createAgenda, findAnchorIndex } from '../../util/core/agenda';
import { parseDay } from '../../util/core/days';
import { buildDaySource, buildHoliday } from '../support/calendar';

const TODAY = parseDay('2027-01-08');

function getWindow(events, { holidays, anchorDay = TODAY, centerPage = 0 } = {}) {
  return createAgenda(buildDaySource(events, holidays), { anchorDay, today: TODAY }).getWindow(
    centerPage,
  );
}

const listEventDays = ({ rows }) =>
  rows.filter(({ type }) => type === 'event').map(({ day }) => day);
const buildDailySeries = () => buildEvent({ start: '2020-01-01', rule: buildRule('daily') });

test('an empty calendar has a section for today', () => {
  expect(getWindow([])).toMatchObject({
    rows: [{ type: 'start' }, { type: 'month' }, { type: 'emptyDay', day: TODAY }],
    hasEnd: true,
  });
});

test('opens with 60 days in each direction', () => {
  const days = listEventDays(getWindow([buildDailySeries(), buildDailySeries()]));
  expect([days[0] - TODAY, days.at(-1) - TODAY]).toEqual([-60, 59]);
});

test('the window has the same size far from the anchor', () => {
  const [near, far] = [0, 30].map((centerPage) =>
    listEventDays(getWindow([buildDailySeries()], { centerPage })),
  );
  expect(far).toEqual(near.map((day) => day + 30 * 60));
});

test('skips empty years in both directions', () => {
  const dates = ['2019-05-05', '2030-01-08'];
  expect(listEventDays(getWindow(dates.map((start) => buildEvent({ start }))))).toEqual(
    dates.map(parseDay),
  );
});

test('an endless series has no end', () => {
  expect(getWindow([buildEvent({ start: '2027-05-05', rule: buildRule('yearly') })]).hasEnd).toBe(
    false,
  );
});

test('a distant holiday alone makes a section', () => {
  const { rows } = getWindow([], { holidays: [buildHoliday('2027-12-25', 'Christmas Day')] });
  expect(rows.at(-1)).toMatchObject({ type: 'holiday', isFirstOfDay: true, isLastOfDay: true });
});

test('orders a day as holidays, all-day and multi-day events, then timed events', () => {
  const events = [
    buildEvent({ title: 'Timed', start: '2027-01-08T08:00' }),
    buildEvent({ title: 'Overnight', start: '2027-01-08T22:00', end: '2027-01-09T06:00' }),
    buildEvent({ title: 'Whole day', start: '2027-01-08' }),
  ];
  const { rows } = getWindow(events, { holidays: [buildHoliday('2027-01-08', 'Holiday')] });
  const titles = rows
    .filter(({ day }) => day === TODAY)
    .map((row) => row.holiday?.name ?? row.occurrence.title);
  expect(titles).toEqual(['Holiday', 'Whole day', 'Overnight', 'Timed']);
});

test('opens on an empty month without leaving it', () => {
  const anchorDay = parseDay('2027-06-01');
  const { rows } = getWindow([buildEvent({ start: '2027-07-02' })], { anchorDay });
  const index = findAnchorIndex(rows, anchorDay);
  expect(rows.slice(index, index + 2)).toMatchObject([
    { type: 'month', day: anchorDay },
    { type: 'emptyMonth' },
  ]);
});
