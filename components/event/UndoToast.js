import { useEffect, useState } from 'react';
import { useCalendarStore } from '../../context/AppContext';
import Toast from '../ui/Toast';

const UNDO_TIMEOUT_MS = 8000;

function UndoToast() {
  const deletion = useCalendarStore((state) => state.lastDeletion);
  const undoDeletion = useCalendarStore((state) => state.undoDeletion);
  const expireDeletion = useCalendarStore((state) => state.expireDeletion);
  const [failedDeletion, setFailedDeletion] = useState(null);
  const hasUndoFailed = failedDeletion === deletion;

  // After a failed Undo the offer does not expire, so that the user can free space and retry.
  useEffect(() => {
    if (!deletion || hasUndoFailed) return;
    const timeoutId = setTimeout(() => expireDeletion(deletion), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [deletion, expireDeletion, hasUndoFailed]);

  if (!deletion) return null;
  return (
    <Toast
      message={hasUndoFailed ? 'Couldn’t undo. Free some space and try again.' : 'Event deleted'}
      actionLabel="Undo"
      onAction={() => undoDeletion().catch(() => setFailedDeletion(deletion))}
    />
  );
}

export default UndoToast;
