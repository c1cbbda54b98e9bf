import { createFakeHolidayService } from '../../dev/fakeHolidayService';
import { createNagerDateService } from '../../util/http/nagerDate';
import { openStores } from '../../util/store/stores';
import { buildHoliday, NOW } from '../support/calendar';
import { respondWithJson, respondWithStatus, startHolidayServer } from '../support/holidayServer';
import { createTestServices } from '../support/services';

const V3_PATH = '/api/v3/PublicHolidays/2027/DE';
const V4_PATH = '/api/v4/Holidays/DE/2027';
const GERMANY = { countryCode: 'DE', name: 'Germany' };
const LABOUR_DAY = buildHoliday('2027-05-01', 'Labour Day', { localName: 'Tag der Arbeit' });
const V3_ROW = {
  date: '2027-05-01',
  localName: 'Tag der Arbeit',
  name: 'Labour Day',
  countryCode: 'DE',
  global: true,
  counties: null,
  types: ['Public'],
};
const V4_ROW = {
  date: '2027-01-06',
  name: 'Epiphany',
  countryCode: 'DE',
  nationalHoliday: false,
  subdivisionCodes: ['DE-BY'],
  holidayTypes: ['Public'],
};

const FAILURES = [
  ['status 404', respondWithStatus(404, 'Not found')],
  ['status 429', respondWithStatus(429)],
  ['status 500', respondWithStatus(500, '<h1>Error</h1>')],
  ['an HTML page with status 200', respondWithStatus(200, '<html>Sign in</html>')],
  ['a JSON object', respondWithJson({ message: 'Retired' })],
  ['a malformed row', respondWithJson([{ ...V3_ROW, date: 'soon' }])],
  [
    'a truncated body',
    (response) =>
      response.writeHead(200, { 'Content-Length': 500 }).write('[{"da', () => response.destroy()),
  ],
];
const NO_DATA_RESPONSES = [
  ['status 204', respondWithStatus(204)],
  ['status 400', respondWithStatus(400, 'Year out of range')],
];

let server;
let service;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  server = await startHolidayServer();
  service = createNagerDateService({ baseUrl: server.baseUrl });
});

afterEach(() => {
  server.stopServer();
  jest.useRealTimers();
});

test('does not request v4 if v3 answers', async () => {
  server.routes = { [V3_PATH]: respondWithJson([V3_ROW]) };
  await service.getHolidays('DE', 2027);
  expect(server.requestedPaths).toEqual([V3_PATH]);
});

test.each([...FAILURES, ['status 400', respondWithStatus(400)]])(
  'uses v4 after %s from v3',
  async (_, respond) => {
    server.routes = { [V3_PATH]: respond, [V4_PATH]: respondWithJson([V4_ROW]) };
    expect(await service.getHolidays('DE', 2027)).toEqual([
      buildHoliday('2027-01-06', 'Epiphany', { global: false, regions: ['DE-BY'] }),
    ]);
  },
);

test('lists countries from v4 once v3 is gone', async () => {
  server.routes = { '/api/v4/Countries/Available': respondWithJson([GERMANY]) };
  expect(await service.listCountries()).toEqual([GERMANY]);
});

test.each(FAILURES)('rejects after %s from both versions', async (_, respond) => {
  server.routes = { [V3_PATH]: respond, [V4_PATH]: respond };
  await expect(service.getHolidays('DE', 2027)).rejects.toHaveProperty('message');
  expect(server.requestedPaths).toEqual([V3_PATH, V4_PATH]);
});

test('a year outside the range of v4 has no data once v3 is gone', async () => {
  server.routes = { [V4_PATH]: respondWithStatus(400) };
  expect(await service.getHolidays('DE', 2027)).toEqual([]);
});

test('a year outside the range of v4 rejects during a v3 outage', async () => {
  server.routes = { [V3_PATH]: respondWithStatus(503), [V4_PATH]: respondWithStatus(400) };
  await expect(service.getHolidays('DE', 2027)).rejects.toThrow('status 400');
});

test('rejects at the timeout if the body never ends', async () => {
  server.routes = {
    [V3_PATH](response) {
      jest.advanceTimersByTime(6000);
      response.writeHead(500).end();
    },
    [V4_PATH](response) {
      response.writeHead(200).write('[', () => jest.advanceTimersByTime(3800));
    },
  };
  await expect(service.getHolidays('DE', 2027)).rejects.toThrow('exceeded 10000 ms');
});

test('rejects after 10 s even if the read of the body ignores the abort', async () => {
  jest
    .spyOn(global, 'fetch')
    .mockResolvedValueOnce({ ok: true, json: () => new Promise(() => {}) });
  const request = service.getHolidays('DE', 2027);
  jest.advanceTimersByTime(10_000);
  jest.clearAllTimers();
  await expect(request).rejects.toThrow('exceeded');
});

test.each([...FAILURES, ...NO_DATA_RESPONSES])(
  '%s leaves the cache unchanged',
  async (_, respond) => {
    const services = createTestServices({ holidayService: service });
    const { holidays, holidayQueries } = await openStores(services);
    await holidays.getState().addCountry(GERMANY);
    await holidays.getState().saveYear('DE', 2027, [LABOUR_DAY]);
    const storedValues = new Map(services.storage.values);
    server.routes = { [V3_PATH]: respond, [V4_PATH]: respond };

    await holidayQueries.queryClient.prefetchQuery({
      ...holidayQueries.getYearOptions('DE', 2027),
      staleTime: 0,
    });

    expect(server.requestedPaths).toContain(V3_PATH);
    expect(services.storage.values).toEqual(storedValues);
  },
);

function createRealService({ shouldFail }) {
  server.routes = shouldFail()
    ? {}
    : {
        '/api/v3/AvailableCountries': respondWithJson([GERMANY]),
        [V3_PATH]: respondWithJson([V3_ROW]),
        '/api/v3/PublicHolidays/2027/IN': respondWithStatus(204),
        '/api/v3/PublicHolidays/2150/DE': respondWithStatus(400),
        '/api/v4/Holidays/DE/2150': respondWithStatus(400),
      };
  return service;
}

describe.each([
  ['real', createRealService],
  ['fake', createFakeHolidayService],
])('contract of the %s service', (_, createService) => {
  const createWorkingService = () => createService({ shouldFail: () => false });

  test('lists countries', async () => {
    expect(await createWorkingService().listCountries()).toContainEqual(GERMANY);
  });

  test('returns holiday records', async () => {
    expect(await createWorkingService().getHolidays('DE', 2027)).toContainEqual(LABOUR_DAY);
  });

  test.each([
    ['IN', 2027],
    ['DE', 2150],
  ])('has no data for %s in %i', async (countryCode, year) => {
    expect(await createWorkingService().getHolidays(countryCode, year)).toEqual([]);
  });

  test.each(['listCountries', 'getHolidays'])('%s rejects on failure', async (method) => {
    await expect(createService({ shouldFail: () => true })[method]('DE', 2027)).rejects.toThrow();
  });
});
