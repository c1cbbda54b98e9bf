import { useCalendarStore } from '../../context/AppContext';
import { usesColor } from '../../util/core/colors';
import { formatCount } from '../../util/core/phrases';
import ColorDot from '../ui/ColorDot';
import Prompt from '../ui/Prompt';

function DeleteColorPrompt({ sheet, color, onWriteError }) {
  const { colors, events, deleteColor } = useCalendarStore();
  const otherColors = colors.filter(({ id }) => id !== color.id);
  const eventCount = events.filter((event) => usesColor(event, color.id)).length;
  const replaceColor = (replacement) => deleteColor(color.id, replacement.id).catch(onWriteError);

  if (eventCount === 0) {
    return (
      <Prompt
        sheet={sheet}
        title={`Delete “${color.name}”?`}
        subtitle="No event has this color."
        options={[
          { label: 'Delete color', tone: 'danger', onSelect: () => replaceColor(otherColors[0]) },
        ]}
      />
    );
  }

  return (
    <Prompt
      sheet={sheet}
      title="Choose a replacement color"
      subtitle={`“${color.name}” is used by ${formatCount(eventCount, 'event')}, and is deleted after the move.`}
      options={otherColors.map((other) => ({
        label: `Move to ${other.name}`,
        leading: <ColorDot hex={other.hex} />,
        onSelect: () => replaceColor(other),
      }))}
    />
  );
}

export default DeleteColorPrompt;
