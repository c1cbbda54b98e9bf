import { useToday } from '../../context/AppContext';
import { describePromptSubject, SCOPES } from '../../util/core/scopeWording';
import Prompt from '../ui/Prompt';

const ONE_OFF_SCOPES = [{ scope: 'all', label: 'Delete event' }];

function DeletePrompt({ sheet, occurrence: { title, firstDay, isRecurring }, onSelect }) {
  const clock = useToday();
  return (
    <Prompt
      sheet={sheet}
      title={isRecurring ? 'Delete recurring event' : 'Delete this event?'}
      subtitle={describePromptSubject(title, firstDay, clock)}
      options={(isRecurring ? SCOPES : ONE_OFF_SCOPES).map(({ scope, label }) => ({
        label,
        tone: 'danger',
        onSelect: () => onSelect(scope),
      }))}
    />
  );
}

export default DeletePrompt;
