import { useToday } from '../../context/AppContext';
import { parseDay } from '../../util/core/days';
import { getOccurrenceFields } from '../../util/core/overrides';
import { describeEditScope, describePromptSubject, SCOPES } from '../../util/core/scopeWording';
import Prompt from '../ui/Prompt';

function SaveScopePrompt({ sheet, source: { event, originalStart }, changes, onSelect }) {
  const clock = useToday();
  const { title, start } = getOccurrenceFields(event, originalStart);
  return (
    <Prompt
      sheet={sheet}
      title="Save recurring event"
      subtitle={describePromptSubject(title, parseDay(start), clock)}
      options={SCOPES.map(({ scope, label }) => ({
        label,
        onSelect: () => onSelect(scope),
        ...describeEditScope(event, { originalStart, scope, changes }, clock.dateFormat),
      }))}
    />
  );
}

export default SaveScopePrompt;
