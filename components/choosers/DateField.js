import { useToday } from '../../context/AppContext';
import DateSheet from './DateSheet';
import SheetField from './SheetField';

function DateField({ label, day, tone, onChange }) {
  const text = useToday().dateFormat.formatFieldDate(day);
  const renderSheet = (sheet) => (
    <DateSheet sheet={sheet} title={label} day={day} onSelect={onChange} />
  );
  return <SheetField label={label} text={text} tone={tone} renderSheet={renderSheet} />;
}

export default DateField;
