import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { searchEvents } from '../../util/core/search';
import { createSnippet } from '../../util/core/snippet';
import { BERLIN, buildMondaySeries, NOW } from '../support/calendar';

const runSearch = (events, query) => searchEvents(events, { query, now: NOW, zone: BERLIN });
const getStart = ({ start }) => start;

function isMatch(fields, query) {
  return runSearch([buildEvent({ start: '2027-03-01', ...fields })], query).upcoming.length === 1;
}

describe('matching', () => {
  test.each([
    ['cafe', 'Café'],
    ['CAFÉ', 'cafe\u0301'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['strasse', 'Straße'],
    ['straße', 'STRASSE'],
    ["mum's", 'Mum’s'],
    ['mum’s', "Mum's"],
    ['istanbul', 'İstanbul'],
    ['da nang', 'Đà Nẵng'],
    ['room 4', 'Ｒｏｏｍ　４'],
    ['ガス', 'ｶﾞｽ点検'],
    ['οδοσ', 'Οδός'],
    ['елка', 'Ёлка'],
    ['مدرسة', 'مَدْرَسَة'],
    ['🎂', 'Party 🎂'],
    ['  team   sync ', 'Team sync'],
    ['c++ (a.*', 'C++ (a.*b)'],
  ])('%j finds %j', (query, title) => {
    expect(isMatch({ title }, query)).toBe(true);
  });

  test.each([
    ['かき', 'かぎ'],
    ['мои', 'мой'],
    ['하', '한국'],
    ['कल', 'काल'],
    ['d.nt', 'Dentist'],
    ['   ', 'Team sync'],
  ])('%j does not find %j', (query, title) => {
    expect(isMatch({ title }, query)).toBe(false);
  });

  test.each([
    ['location', true],
    ['notes', true],
    ['url', false],
  ])('searches %s: %s', (field, expected) => {
    expect(isMatch({ [field]: 'keyword' }, 'keyword')).toBe(expected);
  });

  test.each(['team room', 'team\nroom', 'teamroom'])('%j does not match across fields', (query) => {
    expect(isMatch({ title: 'Team', location: 'Room' }, query)).toBe(false);
  });

  test.each([
    ['event', ['2027-03-01T09:00']],
    ['retro', ['2027-03-08T09:00']],
  ])('%j respects edited and deleted occurrences', (query, expected) => {
    const exceptions = [
      { originalStart: '2027-03-08T09:00', kind: 'modified', override: { title: 'Retro' } },
      { originalStart: '2027-03-15T09:00', kind: 'deleted' },
    ];
    const series = buildMondaySeries({ count: 3 }, { exceptions });
    expect(runSearch([series], query).upcoming.map(getStart)).toEqual(expected);
  });
});

describe('results', () => {
  test('an event in progress is upcoming', () => {
    const event = buildEvent({ start: '2027-01-08T09:00', end: '2027-01-08T10:00' });
    expect(runSearch([event], 'event')).toMatchObject({
      upcoming: [{ eventId: 'event' }],
      past: [],
    });
  });

  test('a one-off event is found at any distance', () => {
    expect(runSearch([buildEvent({ start: '1999-01-01' })], 'event').past).toHaveLength(1);
  });

  test('a series is limited to five years each way', () => {
    const { upcoming, past } = runSearch(
      [buildEvent({ start: '2000-06-01', rule: buildRule('yearly') })],
      'event',
    );
    expect([past.at(-1).start, upcoming.at(-1).start]).toEqual(['2022-06-01', '2031-06-01']);
  });

  test('a daily series does not hide a distant match', () => {
    const rinse = buildEvent({
      id: 'a',
      title: 'Dental rinse',
      start: '2020-01-01T08:00',
      rule: buildRule('daily'),
    });
    const dentist = buildEvent({ id: 'b', title: 'Dentist', start: '2027-11-08T10:00' });
    expect(runSearch([rinse, dentist], 'dent').upcoming.at(-1).title).toBe('Dentist');
  });

  test.each([
    [200, false],
    [201, true],
  ])('%i matches give 200 results, truncated: %s', (count, expected) => {
    const { upcoming, truncated } = runSearch(
      [buildEvent({ start: '2027-02-01', rule: buildRule('daily', { count }) })],
      'event',
    );
    expect([upcoming.length, truncated]).toEqual([200, expected]);
  });
});

describe('createSnippet', () => {
  test.each([
    ['Große Straße 5', 'strasse', { prefix: 'Große ', match: 'Straße', suffix: ' 5' }],
    ['Straße', 'stras', { prefix: '', match: 'Straß', suffix: 'e' }],
    ['🎂 Cafe\u0301 bar', 'cafe', { prefix: '🎂 ', match: 'Cafe\u0301', suffix: ' bar' }],
    ['one\n\n two three', 'two', { prefix: 'one ', match: 'two', suffix: ' three' }],
    [
      'Do not forget to bring the student card',
      'dent',
      { prefix: '… bring the stu', match: 'dent', suffix: ' card' },
    ],
    ['Lunch', 'dent', null],
  ])('splits %j at %j', (text, query, expected) => {
    expect(createSnippet(text, query)).toEqual(expected);
  });
});
