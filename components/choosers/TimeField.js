import { useToday } from '../../context/AppContext';
import SheetField from './SheetField';
import TimeSheet from './TimeSheet';

function TimeField({ label, tone, onChange, ...stepProps }) {
  const text = useToday().dateFormat.formatTime(stepProps.minuteOfDay);
  const renderSheet = (sheet) => (
    <TimeSheet sheet={sheet} title={label} onSelect={onChange} {...stepProps} />
  );
  return <SheetField label={label} text={text} tone={tone} renderSheet={renderSheet} />;
}

export default TimeField;
