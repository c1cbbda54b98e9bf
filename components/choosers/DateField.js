import { useToday } from '../../context/AppContext';
import Chip from '../ui/Chip';
import { useSheet } from '../ui/useSheet';
import DateSheet from './DateSheet';

function DateField({ label, day, tone, onChange }) {
  const sheet = useSheet();
  const text = useToday().dateFormat.formatFieldDate(day);
  return (
    <>
      <Chip
        aria-label={`${label}, ${text}`}
        label={text}
        tone={tone}
        onPress={() => sheet.open()}
      />
      {sheet.isMounted && <DateSheet sheet={sheet} title={label} day={day} onSelect={onChange} />}
    </>
  );
}

export default DateField;
