/**
 * The editor's working copy of an occurrence.
 *
 * @typedef {object} Draft
 * @property {?{event: import('./records').Event, originalStart: string}} source Null if new.
 * @property {string} title
 * @property {boolean} allDay
 * @property {number} start Wall time in `timeZone`. It keeps its time of day while allDay.
 * @property {number} end Wall time in `timeZone`. It keeps its time of day while allDay.
 * @property {boolean} isEndDayExplicit
 * @property {string} timeZone
 * @property {string} colorId
 * @property {string} location
 * @property {string} url
 * @property {string} notes
 * @property {?import('./records').Rule} rule Identical to the source's until the user changes it.
 * @property {boolean} ruleFollowsStart
 * @property {import('./records').Attachment[]} attachments
 */
import { assignAttachments } from './attachments';
import { createWallTime, getDay, getMinuteOfDay, parseWallTime, toIsoText } from './days';
import { getEndDay } from './draftTimes';
import { getOccurrenceFields } from './overrides';
import { isSameRule } from './ruleForm';
import { planRuleMove } from './ruleMove';
import { normalizeUrl } from './urls';
import { getWallTimeAt } from './zones';

const DEFAULT_DURATION_MINUTES = 60;
// The start that an all-day event gets when it becomes a timed one.
const DEFAULT_START_MINUTE = 9 * 60;

/** @returns {Draft} */
export function createNewDraft({ day, now, zone, colorId }) {
  const nextHour = Math.floor(getMinuteOfDay(getWallTimeAt(now, zone)) / 60) + 1;
  const start = createWallTime(day, Math.min(nextHour, 23) * 60);
  return {
    source: null,
    title: '',
    allDay: false,
    start,
    end: start + DEFAULT_DURATION_MINUTES,
    isEndDayExplicit: false,
    timeZone: zone,
    colorId,
    location: '',
    url: '',
    notes: '',
    rule: null,
    ruleFollowsStart: true,
    attachments: [],
  };
}

/** @returns {Draft} */
export function createEditDraft(event, originalStart) {
  const fields = getOccurrenceFields(event, originalStart);
  const startOffset = fields.allDay ? DEFAULT_START_MINUTE : 0;
  const endOffset = fields.allDay ? DEFAULT_START_MINUTE + DEFAULT_DURATION_MINUTES : 0;
  return {
    source: { event, originalStart },
    title: fields.title,
    allDay: fields.allDay,
    start: parseWallTime(fields.start) + startOffset,
    end: parseWallTime(fields.end) + endOffset,
    isEndDayExplicit: false,
    timeZone: event.timeZone,
    colorId: fields.colorId,
    location: fields.location ?? '',
    url: fields.url ?? '',
    notes: fields.notes ?? '',
    rule: event.rule,
    ruleFollowsStart: !event.rule,
    attachments: event.attachments,
  };
}

/** @returns {Draft} A new one-off event with the content of the occurrence. */
export function createDuplicateDraft(event, originalStart) {
  const draft = createEditDraft(event, originalStart);
  return { ...draft, source: null, rule: null, ruleFollowsStart: true };
}

/** @returns {import('./records').EventFields} An invalid URL is returned as typed. */
export function getDraftFields(draft) {
  const { allDay } = draft;
  return {
    title: draft.title.trim(),
    allDay,
    start: toIsoText(draft.start, allDay),
    end: toIsoText(allDay ? createWallTime(getEndDay(draft), 0) : draft.end, allDay),
    colorId: draft.colorId,
    location: draft.location.trim() || null,
    url: normalizeUrl(draft.url) ?? (draft.url.trim() || null),
    notes: draft.notes.trim() || null,
  };
}

/** Returns the fields in which `draft` differs from `initialDraft`, as editSeries takes them. */
export function getDraftChanges(initialDraft, draft) {
  const initialFields = getDraftFields(initialDraft);
  const changes = Object.fromEntries(
    Object.entries(getDraftFields(draft)).filter(([name, value]) => value !== initialFields[name]),
  );
  if (draft.rule !== initialDraft.rule) changes.rule = draft.rule;
  const joinIds = ({ attachments }) => attachments.map(({ id }) => id).join();
  if (joinIds(draft) !== joinIds(initialDraft)) changes.attachments = draft.attachments;
  return changes;
}

/** The source's rule after the draft's change of date is applied to the whole series. */
function getMovedSourceContext({ source: { event, originalStart }, start }) {
  const { rule, startDay, targetDay } = planRuleMove(event, originalStart, getDay(start));
  return { rule, anchorDay: targetDay, earliestDay: startDay, followsStart: false };
}

/** @returns {import('./ruleForm').RuleContext} */
export function getRuleContext(draft) {
  const { source, rule, start, ruleFollowsStart } = draft;
  if (!source?.event.rule) {
    const day = getDay(start);
    return { rule, anchorDay: day, earliestDay: day, followsStart: ruleFollowsStart };
  }
  const context = getMovedSourceContext(draft);
  return rule === source.event.rule ? context : { ...context, rule };
}

export function setDraftRule(draft, { rule, followsStart }) {
  const sourceRule = draft.source?.event.rule;
  const isUnchanged = sourceRule && isSameRule(rule, getMovedSourceContext(draft).rule);
  return { ...draft, rule: isUnchanged ? sourceRule : rule, ruleFollowsStart: followsStart };
}

/** @returns {import('./records').Event} */
export function createEventFromDraft(draft, { id, now }) {
  const timestamp = new Date(now).toISOString();
  const event = {
    id,
    ...getDraftFields(draft),
    timeZone: draft.timeZone,
    rule: draft.rule,
    exceptions: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return assignAttachments(event, draft.attachments);
}
