import { useToday } from '../../context/AppContext';
import Chip from '../ui/Chip';
import { useSheet } from '../ui/useSheet';
import TimeSheet from './TimeSheet';

function TimeField({ label, tone, onChange, ...stepProps }) {
  const sheet = useSheet();
  const text = useToday().dateFormat.formatTime(stepProps.minuteOfDay);
  return (
    <>
      <Chip
        aria-label={`${label}, ${text}`}
        label={text}
        tone={tone}
        onPress={() => sheet.open()}
      />
      {sheet.isMounted && (
        <TimeSheet sheet={sheet} title={label} onSelect={onChange} {...stepProps} />
      )}
    </>
  );
}

export default TimeField;
