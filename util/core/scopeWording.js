import { compileEvent } from './expansion';
import { formatCount, joinParts } from './phrases';
import { planSeriesEdit } from './series';

const MAX_PROMPT_TITLE_LENGTH = 50;

export const SCOPES = [
  { scope: 'this', label: 'This event' },
  { scope: 'following', label: 'This and following' },
  { scope: 'all', label: 'All events' },
];

/** Attachments belong to the series, so a change to them alone has no scope. */
export function needsScope(event, changes) {
  return Boolean(event.rule) && Object.keys(changes).some((name) => name !== 'attachments');
}

/** Returns the `disabledReason` of saving in `edit.scope`, or the `description` of its effects. */
export function describeEditScope(event, edit, dateFormat) {
  if (edit.scope === 'this' && edit.changes.rule !== undefined) {
    return { disabledReason: 'A change to the repeat can’t apply to one event.' };
  }
  const plan = planSeriesEdit(event, { ...edit, newId: () => 'preview', now: 0 });
  if (!plan.target) return { disabledReason: 'The repeat ends before this event.' };

  const { lastDay } = compileEvent(plan.events[plan.events.length - 1]).schedule ?? {};
  const ending =
    edit.changes.rule?.count && `Last on ${dateFormat.formatShortDateWithYear(lastDay)}.`;
  const loss =
    plan.lostEditCount && `${formatCount(plan.lostEditCount, 'edited event')} will be lost.`;
  return { description: joinParts([ending, loss], ' ') };
}

/** Example: 'Team sync · Tuesday, 11 May'. A long title is shortened so that the date fits. */
export function describePromptSubject(title, day, { today, dateFormat }) {
  const shortTitle = Array.from(title).slice(0, MAX_PROMPT_TITLE_LENGTH).join('');
  return joinParts([
    shortTitle === title ? title : `${shortTitle}…`,
    dateFormat.formatLongDateNear(day, today),
  ]);
}
