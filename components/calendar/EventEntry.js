import { memo } from 'react';
import { useToday } from '../../context/AppContext';
import { describeOccurrenceOnDay } from '../../util/core/occurrenceWording';
import { joinParts } from '../../util/core/phrases';
import ColorDot from '../ui/ColorDot';
import EntryLayout from './EntryLayout';
import { useEventColor } from './useEventColor';

function EventEntry({ row: { occurrence, day }, metrics, onOpenOccurrence }) {
  const { dateFormat } = useToday();
  const { title, location, colorId } = occurrence;
  const color = useEventColor(colorId);
  const { times, progress } = describeOccurrenceOnDay(occurrence, day, dateFormat);
  const date = dateFormat.formatFullDate(day);
  return (
    <EntryLayout
      aria-label={joinParts(
        [title, date, times.join(' to '), progress, location, color.name],
        ', ',
      )}
      metrics={metrics}
      times={times}
      marker={<ColorDot hex={color.hex} />}
      title={title}
      detail={joinParts([progress, location])}
      onPress={() => onOpenOccurrence(occurrence)}
    />
  );
}

export default memo(EventEntry);
