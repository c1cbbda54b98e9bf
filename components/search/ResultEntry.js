import Repeat from 'lucide-react-native/icons/repeat';
import { useToday } from '../../context/AppContext';
import { SIZE } from '../../context/tokens';
import { getYear } from '../../util/core/days';
import { formatIsoTime } from '../../util/core/occurrenceWording';
import { joinParts } from '../../util/core/phrases';
import { createSnippet } from '../../util/core/snippet';
import EntryLayout from '../calendar/EntryLayout';
import { useEventColor } from '../calendar/useEventColor';
import ColorDot from '../ui/ColorDot';
import Icon from '../ui/Icon';
import HighlightedText from './HighlightedText';

/** Returns null if `text` is absent or does not match. */
function renderMatch(text, query) {
  const snippet = text && createSnippet(text, query);
  return snippet ? <HighlightedText snippet={snippet} /> : null;
}

function ResultEntry({ occurrence, query, metrics, onPress }) {
  const { today, dateFormat } = useToday();
  const { title, location, notes, allDay, start, firstDay, isRecurring } = occurrence;
  const color = useEventColor(occurrence.colorId);
  const date = firstDay === today ? 'Today' : dateFormat.formatShortDate(firstDay);
  const time = allDay ? 'All day' : formatIsoTime(start, dateFormat);
  const year = getYear(firstDay);
  const isThisYear = year === getYear(today);
  const titleMatch = renderMatch(title, query);
  const detailMatch =
    renderMatch(location, query) ?? (titleMatch ? null : renderMatch(notes, query));
  const detail = detailMatch ?? location;
  const nameParts = [title, dateFormat.formatFullDate(firstDay), time, location, color.name];

  return (
    <EntryLayout
      aria-label={joinParts([...nameParts, isRecurring && 'Repeats'], ', ')}
      metrics={metrics}
      times={[date, isThisYear ? time : year]}
      marker={<ColorDot hex={color.hex} />}
      title={titleMatch ?? title}
      detail={
        isThisYear ? (
          detail
        ) : (
          <>
            {time}
            {detail && ' · '}
            {detail}
          </>
        )
      }
      trailing={isRecurring && <Icon glyph={Repeat} size={SIZE.markerIcon} />}
      onPress={() => onPress(occurrence)}
    />
  );
}

export default ResultEntry;
