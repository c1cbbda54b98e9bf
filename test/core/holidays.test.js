import { createFakeHolidayService } from '../../dev/fakeHolidayService';
import { createMonth, parseDay } from '../../util/core/days';
import { groupHolidaysByDay, listHolidayYears, searchCountries } from '../../util/core/holidays';
import { buildHoliday, NOW } from '../support/calendar';

const service = createFakeHolidayService();

beforeAll(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['GB', null, '2027-01-01', ["New Year's Day"]],
  ['GB', null, '2027-08-02', []],
  ['GB', 'GB-SCT', '2027-08-02', ['Summer Bank Holiday']],
  ['GB', 'GB-SCT', '2027-08-30', []],
  ['US', 'US-TX', '2027-03-26', ['Good Friday']],
])('%s with region %s on %s shows %j', async (countryCode, region, date, expected) => {
  const holidays = await service.getHolidays(countryCode, 2027);
  const holidaysByDay = groupHolidaysByDay(
    [{ countryCode, region, visible: true }],
    [{ countryCode, holidays }],
  );
  expect((holidaysByDay.get(parseDay(date)) ?? []).map(({ name }) => name)).toEqual(expected);
});

test('a holiday shows on its own date, whichever year returned it', () => {
  const holidayYear = {
    countryCode: 'DE',
    year: 2028,
    holidays: [buildHoliday('2027-12-31', 'Observed')],
  };
  const holidaysByDay = groupHolidaysByDay([{ countryCode: 'DE', visible: true }], [holidayYear]);
  expect([...holidaysByDay.keys()]).toEqual([parseDay('2027-12-31')]);
});

test.each([
  [0, [2026, 2027, 2028]],
  [4, [2027, 2028]],
])('the grid of month %i in 2027 needs the years %j', (monthOfYear, expected) => {
  expect(
    listHolidayYears(createMonth(2027, monthOfYear), { defaultView: 'grid', weekStart: 1 }),
  ).toEqual(expected);
});

test.each([
  ['', 'JP'],
  [' turkiye', 'TR'],
  ['gb', 'GB'],
  ['UK', 'GB'],
])('the country search for %j on a Japanese device leads with %s', async (query, expected) => {
  expect(searchCountries(await service.listCountries(), query, 'JP')[0].countryCode).toBe(expected);
});
