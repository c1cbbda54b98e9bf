import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { describeEditScope } from '../../util/core/scopeWording';
import { deleteFromSeries, editSeries } from '../../util/core/series';
import {
  buildMondaySeries,
  buildWeeklyRule,
  DATE_FORMAT,
  listMonthDays,
  listOccurrences,
  listStarts,
  NOW,
} from '../support/calendar';

function applyEdit(event, originalStart, scope, changes) {
  return editSeries(event, { originalStart, scope, changes, newId: () => 'tail', now: NOW });
}

function applyDelete(event, originalStart, scope) {
  return deleteFromSeries(event, { originalStart, scope, now: NOW });
}

const buildMove = (start) => ({ start, end: start });
const listTitles = (events) => listOccurrences(events).map(({ title }) => title);

describe('scope this', () => {
  test('the override holds only the differing fields', () => {
    const [event] = applyEdit(buildMondaySeries(), '2027-03-08T09:00', 'this', {
      title: 'Event',
      location: 'Annex',
    });
    expect(event.exceptions).toEqual([
      { originalStart: '2027-03-08T09:00', kind: 'modified', override: { location: 'Annex' } },
    ]);
  });

  test('a renamed occurrence keeps its date', () => {
    const events = applyEdit(buildMondaySeries({ count: 2 }), '2027-03-08T09:00', 'this', {
      title: 'New',
    });
    expect(listMonthDays(events)).toEqual(['03-01', '03-08']);
  });

  test('a changed end stores the start too', () => {
    const [event] = applyEdit(buildMondaySeries(), '2027-03-08T09:00', 'this', {
      end: '2027-03-08T11:00',
    });
    expect(event.exceptions[0].override).toEqual({
      start: '2027-03-08T09:00',
      end: '2027-03-08T11:00',
    });
  });

  test('a cleared field stays cleared', () => {
    const series = buildMondaySeries({ count: 2 }, { location: 'Room 4' });
    const events = applyEdit(series, '2027-03-08T09:00', 'this', { location: null });
    expect(listOccurrences(events).map(({ location }) => location)).toEqual(['Room 4', null]);
  });

  test('reverting an edit removes the exception', () => {
    const [edited] = applyEdit(buildMondaySeries(), '2027-03-08T09:00', 'this', { title: 'Other' });
    expect(applyEdit(edited, '2027-03-08T09:00', 'this', { title: 'Event' })[0].exceptions).toEqual(
      [],
    );
  });

  test('an occurrence moved into a range appears in it', () => {
    const series = buildEvent({
      start: '2027-01-10',
      rule: buildRule('monthly', { byMonthDay: 10 }),
    });
    const events = applyEdit(series, '2027-02-10', 'this', buildMove('2027-03-18'));
    expect(listMonthDays(events, { from: '2027-03-01', to: '2027-03-31' })).toEqual([
      '03-10',
      '03-18',
    ]);
  });

  test('is disabled for a rule change', () => {
    const edit = { originalStart: '2027-03-08T09:00', scope: 'this', changes: { rule: null } };
    expect(describeEditScope(buildMondaySeries(), edit, DATE_FORMAT).disabledReason).toMatch(
      /repeat/,
    );
  });
});

describe('scope following', () => {
  test('the new series gets the remaining count', () => {
    const events = applyEdit(buildMondaySeries({ count: 6 }), '2027-03-15T09:00', 'following', {
      title: 'New',
    });
    expect(listTitles(events)).toEqual(['Event', 'Event', 'New', 'New', 'New', 'New']);
    expect(listMonthDays(events).at(-1)).toBe('04-05');
  });

  test('the old rule ends the day before, without a count', () => {
    const [head] = applyEdit(buildMondaySeries({ count: 6 }), '2027-03-15T09:00', 'following', {
      title: 'New',
    });
    expect(head.rule).toEqual(buildWeeklyRule([1], { until: '2027-03-14' }));
  });

  test('a new pattern with the same count does not restart the count', () => {
    const rule = buildWeeklyRule([2], { count: 4 });
    const events = applyEdit(buildMondaySeries({ count: 4 }), '2027-03-15T09:00', 'following', {
      rule,
    });
    expect(listMonthDays(events)).toEqual(['03-01', '03-08', '03-16', '03-23']);
  });

  test('later exceptions go to the new series', () => {
    const [series] = applyDelete(buildMondaySeries(), '2027-03-22T09:00', 'this');
    const [head, tail] = applyEdit(series, '2027-03-15T09:00', 'following', { title: 'New' });
    expect([head.exceptions, tail.exceptions]).toEqual([[], series.exceptions]);
  });

  test('equals scope all from the first occurrence', () => {
    const [following, all] = ['following', 'all'].map((scope) =>
      applyEdit(buildMondaySeries(), '2027-03-01T09:00', scope, { title: 'New' }),
    );
    expect(following).toEqual(all);
  });

  test('is disabled if the new rule ends before the occurrence', () => {
    const changes = { rule: buildWeeklyRule([1], { until: '2027-03-08' }) };
    const edit = { originalStart: '2027-03-22T09:00', scope: 'following', changes };
    expect(describeEditScope(buildMondaySeries(), edit, DATE_FORMAT).disabledReason).toMatch(
      /ends before/,
    );
  });
});

describe('scope all', () => {
  test('a new time keeps the past of the series', () => {
    const series = buildEvent({ start: '2027-01-04T09:00', rule: buildWeeklyRule([1]) });
    const events = applyEdit(series, '2027-03-15T09:00', 'all', buildMove('2027-03-15T10:00'));
    expect(listStarts(events, { to: '2027-01-11' })).toEqual([
      '2027-01-04T10:00',
      '2027-01-11T10:00',
    ]);
  });

  test('a new time keeps deleted and moved occurrences', () => {
    let series = buildEvent({ start: '2027-03-08T08:00', rule: buildRule('daily', { count: 5 }) });
    [series] = applyDelete(series, '2027-03-09T08:00', 'this');
    [series] = applyEdit(series, '2027-03-11T08:00', 'this', buildMove('2027-03-11T12:00'));
    expect(
      listStarts(applyEdit(series, '2027-03-12T08:00', 'all', buildMove('2027-03-12T08:30'))),
    ).toEqual(['2027-03-08T08:30', '2027-03-10T08:30', '2027-03-11T12:00', '2027-03-12T08:30']);
  });

  test('the source occurrence shows the change despite its override', () => {
    const [series] = applyEdit(buildMondaySeries({ count: 2 }), '2027-03-08T09:00', 'this', {
      title: 'Own',
    });
    expect(listTitles(applyEdit(series, '2027-03-08T09:00', 'all', { title: 'New' }))).toEqual([
      'New',
      'New',
    ]);
  });

  test('unchanged fields of an override do not spread to the series', () => {
    const [series] = applyEdit(buildMondaySeries({ count: 2 }), '2027-03-08T09:00', 'this', {
      title: 'Own',
    });
    expect(listTitles(applyEdit(series, '2027-03-08T09:00', 'all', { notes: 'New' }))).toEqual([
      'Event',
      'Own',
    ]);
  });

  test('a move shifts weekdays, exceptions and until', () => {
    const [series] = applyDelete(
      buildMondaySeries({ until: '2027-03-22' }),
      '2027-03-08T09:00',
      'this',
    );
    const events = applyEdit(series, '2027-03-15T09:00', 'all', buildMove('2027-03-17T09:00'));
    expect(listMonthDays(events)).toEqual(['03-03', '03-17', '03-24']);
  });

  test('a move across the week boundary keeps alternate weekends together', () => {
    const series = buildEvent({
      start: '2027-03-06',
      rule: buildWeeklyRule([0, 6], { interval: 2, count: 4 }),
    });
    const events = applyEdit(series, '2027-03-06', 'all', buildMove('2027-03-07'));
    expect(listMonthDays(events)).toEqual(['03-07', '03-08', '03-21', '03-22']);
  });

  test('a monthly move into the next month keeps the last occurrence', () => {
    const series = buildEvent({
      start: '2027-01-28',
      rule: buildRule('monthly', { byMonthDay: 28, until: '2027-03-28' }),
    });
    expect(listMonthDays(applyEdit(series, '2027-02-28', 'all', buildMove('2027-03-01')))).toEqual([
      '02-01',
      '03-01',
      '04-01',
    ]);
  });

  test('a move from day 31 keeps the source occurrence within the count', () => {
    const series = buildEvent({
      start: '2027-01-31',
      rule: buildRule('monthly', { byMonthDay: 31, count: 2 }),
    });
    expect(listMonthDays(applyEdit(series, '2027-03-31', 'all', buildMove('2027-03-28')))).toEqual([
      '01-28',
      '02-28',
      '03-28',
    ]);
  });

  test('a yearly move to 29 February starts in a leap year', () => {
    const series = buildEvent({ start: '2025-02-28', rule: buildRule('yearly') });
    const events = applyEdit(series, '2028-02-28', 'all', buildMove('2028-02-29'));
    expect(listStarts(events, { from: '2025-01-01', to: '2033-01-01' })).toEqual([
      '2028-02-29',
      '2032-02-29',
    ]);
  });

  test('switching to all-day keeps a moved occurrence timed', () => {
    const [series] = applyEdit(
      buildMondaySeries({ count: 2 }),
      '2027-03-08T09:00',
      'this',
      buildMove('2027-03-09T12:00'),
    );
    const events = applyEdit(series, '2027-03-01T09:00', 'all', { allDay: true });
    expect(listStarts(events)).toEqual(['2027-03-01', '2027-03-09T12:00']);
  });
});

describe('a rule change in scope all', () => {
  test('keeps the exceptions whose dates remain', () => {
    const [series] = applyDelete(buildMondaySeries(), '2027-03-08T09:00', 'this');
    const events = applyEdit(series, '2027-03-15T09:00', 'all', { rule: buildWeeklyRule([1, 3]) });
    expect(listMonthDays(events, { to: '2027-03-15' })).toEqual([
      '03-01',
      '03-03',
      '03-10',
      '03-15',
    ]);
  });

  test('keeps the source occurrence in phase', () => {
    const rule = buildWeeklyRule([1], { interval: 2 });
    const events = applyEdit(buildMondaySeries(), '2027-03-22T09:00', 'all', { rule });
    expect(listMonthDays(events, { to: '2027-04-10' })).toEqual(['03-08', '03-22', '04-05']);
  });

  test('reports how many edited occurrences are lost', () => {
    const [series] = applyEdit(buildMondaySeries(), '2027-03-08T09:00', 'this', { title: 'Own' });
    const edit = {
      originalStart: '2027-03-15T09:00',
      scope: 'all',
      changes: { rule: buildWeeklyRule([2]) },
    };
    expect(describeEditScope(series, edit, DATE_FORMAT).description).toBe(
      '1 edited event will be lost.',
    );
  });

  test('to no rule leaves the source occurrence', () => {
    expect(
      listMonthDays(applyEdit(buildMondaySeries(), '2027-03-15T09:00', 'all', { rule: null })),
    ).toEqual(['03-15']);
  });
});

describe('deleteFromSeries', () => {
  test.each([
    ['this', ['03-01', '03-15']],
    ['following', ['03-01']],
    ['all', []],
  ])('scope %s leaves %j', (scope, expected) => {
    expect(
      listMonthDays(applyDelete(buildMondaySeries({ count: 3 }), '2027-03-08T09:00', scope)),
    ).toEqual(expected);
  });

  test.each(['this', 'following'])(
    'scope %s on the last remaining occurrence deletes the event',
    (scope) => {
      const [series] = applyDelete(buildMondaySeries({ count: 2 }), '2027-03-01T09:00', 'this');
      expect(applyDelete(series, '2027-03-08T09:00', scope)).toEqual([]);
    },
  );
});
