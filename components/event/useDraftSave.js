import { useRef } from 'react';
import { useStores, useToday } from '../../context/AppContext';
import { findOccurrence } from '../../util/core/occurrences';
import { useAsyncAction } from '../ui/useAsyncAction';

/** `saveDraft` writes the draft once, moves the calendar to its date and calls `onSaved`. */
export function useDraftSave({ draft, changes, onSaved }) {
  const { calendar, view } = useStores();
  const { zone } = useToday();
  const { runAction, error, clearError } = useAsyncAction();
  const isSavedRef = useRef(false);

  const saveDraft = (scope) =>
    runAction(async () => {
      // Save stays tappable while the screen animates out.
      if (isSavedRef.current) return;
      const { addEvent, editEvent, findEvent } = calendar.getState();
      const { source } = draft;
      const target = await (source
        ? editEvent(source.event.id, { originalStart: source.originalStart, scope, changes })
        : addEvent(draft));
      isSavedRef.current = true;
      const { firstDay } = findOccurrence(findEvent(target.eventId), target.originalStart, zone);
      view.getState().jumpToDay(firstDay);
      onSaved(target);
    });

  return { saveDraft, isSavedRef, error, clearError };
}
