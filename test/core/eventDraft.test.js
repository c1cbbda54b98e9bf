import { buildEvent } from '../../dev/sampleRecords';
import { parseDay } from '../../util/core/days';
import { setEndDay, setEndMinute, setStartDay, setStartMinute } from '../../util/core/draftTimes';
import {
  createDuplicateDraft,
  createEditDraft,
  createNewDraft,
  getDraftChanges,
  getDraftFields,
  getRuleContext,
  setDraftRule,
} from '../../util/core/eventDraft';
import { BERLIN, buildDraft, buildMondaySeries, buildWeeklyRule } from '../support/calendar';

function getTimes(draft) {
  const { start, end } = getDraftFields(draft);
  return `${start}/${end}`;
}

describe('times', () => {
  test.each([
    ['09:00', '2027-03-10T10:00/2027-03-10T11:00'],
    ['23:30', '2027-03-10T23:00/2027-03-11T00:00'],
  ])('a new draft at %s is %s', (time, expected) => {
    const now = Date.parse(`2027-01-08T${time}+01:00`);
    expect(getTimes(createNewDraft({ day: parseDay('2027-03-10'), now, zone: BERLIN }))).toBe(
      expected,
    );
  });

  test('moving the start keeps the duration', () => {
    const draft = setStartMinute(setStartDay(buildDraft(), parseDay('2027-02-01')), 15 * 60);
    expect(getTimes(draft)).toBe('2027-02-01T15:00/2027-02-01T16:00');
  });

  test('an earlier end time rolls to the next day', () => {
    expect(getTimes(setEndMinute(buildDraft(), 6 * 60))).toBe('2027-01-08T10:00/2027-01-09T06:00');
  });

  test('a later end time reverses an automatic roll', () => {
    expect(getTimes(setEndMinute(setEndMinute(buildDraft(), 6 * 60), 18 * 60))).toBe(
      '2027-01-08T10:00/2027-01-08T18:00',
    );
  });

  test('an end time keeps a chosen end date', () => {
    const draft = setEndMinute(setEndDay(buildDraft(), parseDay('2027-01-09')), 6 * 60);
    expect(getTimes(setEndMinute(draft, 18 * 60))).toBe('2027-01-08T10:00/2027-01-09T18:00');
  });

  test('an event that ends at midnight becomes one all-day date', () => {
    expect(getTimes({ ...setStartMinute(buildDraft(), 23 * 60), allDay: true })).toBe(
      '2027-01-08/2027-01-08',
    );
  });

  test('the chosen all-day end date is inclusive after a midnight end', () => {
    const draft = { ...setStartMinute(buildDraft(), 23 * 60), allDay: true };
    expect(getTimes(setEndDay(draft, parseDay('2027-01-10')))).toBe('2027-01-08/2027-01-10');
  });

  test('an all-day event keeps its dates in an edit draft', () => {
    const event = buildEvent({ start: '2027-03-10', end: '2027-03-12' });
    expect(getTimes(createEditDraft(event, event.start))).toBe('2027-03-10/2027-03-12');
  });
});

describe('rule', () => {
  test.each([
    [true, [6]],
    [false, [5]],
  ])('with followsStart %s, a new start gives weekdays %j', (followsStart, expected) => {
    const draft = setDraftRule(buildDraft(), { rule: buildWeeklyRule([5]), followsStart });
    expect(setStartDay(draft, parseDay('2027-01-09')).rule.byWeekday).toEqual(expected);
  });

  test('a duplicate is a one-off on the date of the occurrence', () => {
    const draft = createDuplicateDraft(buildMondaySeries(), '2027-03-15T09:00');
    expect([draft.rule, getTimes(draft)]).toEqual([null, '2027-03-15T09:00/2027-03-15T10:00']);
  });
});

describe('getDraftChanges', () => {
  const initialDraft = createEditDraft(buildMondaySeries(), '2027-03-15T09:00');

  test('surrounding whitespace is not a change', () => {
    expect(
      getDraftChanges(initialDraft, { ...initialDraft, title: ' Event ', notes: '\n' }),
    ).toEqual({});
  });

  test('a new date and a confirmed picker do not change the rule', () => {
    const moved = setStartDay(initialDraft, parseDay('2027-03-16'));
    expect(getDraftChanges(initialDraft, setDraftRule(moved, getRuleContext(moved)))).toEqual({
      start: '2027-03-16T09:00',
      end: '2027-03-16T10:00',
    });
  });
});
