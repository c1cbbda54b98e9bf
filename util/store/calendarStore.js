/** Events and colors. Every action writes first and publishes afterwards, or rejects. */
import uuid from 'react-native-uuid';
import { createStore } from 'zustand';
import { listAttachmentPaths } from '../core/attachments';
import { DEFAULT_COLORS, replaceEventColor, usesColor } from '../core/colors';
import { parseDay } from '../core/days';
import { createEventFromDraft } from '../core/eventDraft';
import { findNearestOriginalStart } from '../core/occurrences';
import { deleteFromSeries, planSeriesEdit } from '../core/series';
import { planBucketWrites } from './eventBuckets';
import { planOrphanCandidates } from './orphanFiles';

function readColors(database) {
  const colors = database.readRecords('colors');
  return colors.length > 0 ? colors : DEFAULT_COLORS;
}

export function createCalendarStore(database) {
  const { runExclusive } = database;

  return createStore((set, get) => {
    const findEvent = (eventId) => get().events.find(({ id }) => id === eventId);

    /** Any later change clears `lastDeletion`, so that Undo cannot overwrite that change. */
    async function commitChange({ removed = [], added = [], colors, lastDeletion = null }) {
      const keptPaths = new Set(listAttachmentPaths(added));
      const droppedPaths = listAttachmentPaths(removed).filter((path) => !keptPaths.has(path));
      await database.writeRecords({
        ...planBucketWrites(database, removed, added),
        ...planOrphanCandidates(database, droppedPaths),
        ...(colors && { colors }),
      });
      set({ events: database.readTable('events'), colors: readColors(database), lastDeletion });
    }

    return {
      events: database.readTable('events'),
      colors: readColors(database),
      /** `{event}` with the event as it was before the deletion, while Undo is available. */
      lastDeletion: null,
      findEvent,

      /** Resolves to the `{eventId, originalStart}` of the first occurrence. */
      addEvent: (draft) =>
        runExclusive(async () => {
          const event = createEventFromDraft(draft, { id: uuid.v4(), now: Date.now() });
          await commitChange({ added: [event] });
          const originalStart = findNearestOriginalStart(event, parseDay(event.start));
          return { eventId: event.id, originalStart };
        }),

      /** Resolves to the `{eventId, originalStart}` of the edited occurrence. */
      editEvent: (eventId, edit) =>
        runExclusive(async () => {
          const event = findEvent(eventId);
          const plan = planSeriesEdit(event, { ...edit, newId: () => uuid.v4(), now: Date.now() });
          await commitChange({ removed: [event], added: plan.events });
          return plan.target;
        }),

      deleteEvent: (eventId, { originalStart, scope }) =>
        runExclusive(() => {
          const event = findEvent(eventId);
          const added = deleteFromSeries(event, { originalStart, scope, now: Date.now() });
          return commitChange({ removed: [event], added, lastDeletion: { event } });
        }),

      undoDeletion: () =>
        runExclusive(async () => {
          const { lastDeletion } = get();
          if (lastDeletion) await commitChange({ added: [lastDeletion.event] });
        }),

      expireDeletion: (deletion) =>
        runExclusive(() => {
          if (get().lastDeletion === deletion) set({ lastDeletion: null });
        }),

      /** Updates the color with `id`, or appends a new one if `id` is undefined. */
      saveColor: ({ id, name, hex }) =>
        runExclusive(() => {
          const { colors } = get();
          const sortOrder = colors[colors.length - 1].sortOrder + 1;
          return commitChange({
            colors: id
              ? colors.map((color) => (color.id === id ? { ...color, name, hex } : color))
              : [...colors, { id: uuid.v4(), name, hex, sortOrder }],
          });
        }),

      deleteColor: (colorId, replacementId) =>
        runExclusive(() => {
          const colors = get().colors.filter(({ id }) => id !== colorId);
          if (!colors.some(({ id }) => id === replacementId)) {
            throw new RangeError('replacementId must identify a remaining color');
          }
          const removed = get().events.filter((event) => usesColor(event, colorId));
          const replacement = { colorId, replacementId, now: Date.now() };
          const added = removed.map((event) => replaceEventColor(event, replacement));
          return commitChange({ removed, added, colors });
        }),
    };
  });
}
