import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Prompt from '../ui/Prompt';
import { useSheet } from '../ui/useSheet';

/** Asks before Cancel, the iOS swipe or Android's back button leaves unsaved changes. */
function DiscardGuard({ hasChanges, isSavedRef }) {
  const navigation = useNavigation();
  const sheet = useSheet();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else sheet.open(action);
  });

  if (!sheet.isMounted) return null;
  return (
    <Prompt
      sheet={sheet}
      title="Discard your changes?"
      subtitle="They haven’t been saved."
      cancelLabel="Keep editing"
      options={[
        {
          label: 'Discard changes',
          tone: 'danger',
          onSelect: () => navigation.dispatch(sheet.value),
        },
      ]}
    />
  );
}

export default DiscardGuard;
