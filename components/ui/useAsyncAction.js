import { useRef, useState } from 'react';

/**
 * Runs one asynchronous action at a time and keeps the `error` of the last one.
 * `runAction` ignores a call, such as a double tap, while an action is pending.
 */
export function useAsyncAction() {
  const [error, setError] = useState(null);
  const isPendingRef = useRef(false);

  async function runAction(action) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setError(null);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      isPendingRef.current = false;
    }
  }

  return { runAction, error, clearError: () => setError(null) };
}
