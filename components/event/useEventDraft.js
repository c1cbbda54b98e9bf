import { useRef, useState } from 'react';
import { useStores } from '../../context/AppContext';
import { parseDay } from '../../util/core/days';
import {
  createDuplicateDraft,
  createEditDraft,
  createNewDraft,
  getDraftChanges,
} from '../../util/core/eventDraft';
import { validateDraft } from '../../util/core/validation';

function createInitialDraft(stores, { date, eventId, originalStart, isDuplicate }) {
  const { colors, findEvent } = stores.calendar.getState();
  if (eventId) {
    const createDraft = isDuplicate ? createDuplicateDraft : createEditDraft;
    return createDraft(findEvent(eventId), originalStart);
  }
  const { zone } = stores.clock.getState();
  return createNewDraft({ day: parseDay(date), now: Date.now(), zone, colorId: colors[0].id });
}

/** The editor's state for `origin`: `{date}`, or `{eventId, originalStart, isDuplicate}`. */
export function useEventDraft(origin) {
  const stores = useStores();
  const [initialDraft] = useState(() => createInitialDraft(stores, origin));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsRef = useRef({});
  const scrollRef = useRef(null);
  const errors = validateDraft(draft, { isSubmitted });

  const setField = (name, value) => setDraft((current) => ({ ...current, [name]: value }));

  function getInputProps(name) {
    return {
      ref(input) {
        inputsRef.current[name] = input;
      },
      value: draft[name],
      error: errors[name],
      onChangeText: (text) => setField(name, text),
    };
  }

  /** Returns true if the draft is valid. Otherwise brings the first invalid field into view. */
  function submitDraft() {
    setIsSubmitted(true);
    const allErrors = validateDraft(draft, { isSubmitted: true });
    const invalidField = Object.keys(allErrors).find((name) => allErrors[name]);
    if (!invalidField) return true;
    const input = inputsRef.current[invalidField];
    if (input) input.focus();
    else scrollRef.current.scrollTo({ y: 0 });
    return false;
  }

  const changes = getDraftChanges(initialDraft, draft);
  return { draft, changes, errors, scrollRef, setDraft, setField, getInputProps, submitDraft };
}
