import { useState } from 'react';
import { useToday } from '../../context/AppContext';
import { formatShortMonthName } from '../../util/core/dateFormat';
import { createMonth, getMonth, getMonthStartDay, getYear } from '../../util/core/days';
import PagingBar from '../ui/PagingBar';
import ChoiceGrid from './ChoiceGrid';
import YearChooser from './YearChooser';

function MonthChooser({ month, onSelect }) {
  const { today } = useToday();
  const [year, setYear] = useState(getYear(getMonthStartDay(month)));
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  function handleYearSelect(selectedYear) {
    setYear(selectedYear);
    setIsChoosingYear(false);
  }

  if (isChoosingYear) return <YearChooser year={year} onSelect={handleYearSelect} />;

  const months = Array.from({ length: 12 }, (_, monthOfYear) => createMonth(year, monthOfYear));
  return (
    <>
      <PagingBar
        title={String(year)}
        unit="year"
        onStep={(step) => setYear(year + step)}
        onTitlePress={() => setIsChoosingYear(true)}
      />
      <ChoiceGrid
        choices={months.map((choice) => ({
          label: formatShortMonthName(choice),
          isSelected: choice === month,
          isCurrent: choice === getMonth(today),
          onPress: () => onSelect(choice),
        }))}
      />
    </>
  );
}

export default MonthChooser;
