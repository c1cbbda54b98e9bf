import { useToday } from '../../context/AppContext';
import { parseDay } from '../../util/core/days';
import { getOccurrenceFields } from '../../util/core/overrides';
import { joinParts } from '../../util/core/phrases';
import { describeEditScope, SCOPES } from '../../util/core/scopeWording';
import Prompt from '../ui/Prompt';

function SaveScopePrompt({ sheet, source: { event, originalStart }, changes, onSelect }) {
  const { today, dateFormat } = useToday();
  const { title, start } = getOccurrenceFields(event, originalStart);
  return (
    <Prompt
      sheet={sheet}
      title="Save recurring event"
      subtitle={joinParts([title, dateFormat.formatLongDateNear(parseDay(start), today)])}
      options={SCOPES.map(({ scope, label }) => ({
        label,
        onSelect: () => onSelect(scope),
        ...describeEditScope(event, { originalStart, scope, changes }, dateFormat),
      }))}
    />
  );
}

export default SaveScopePrompt;
