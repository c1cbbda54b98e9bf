import { useState } from 'react';
import { useToday } from '../../context/AppContext';
import { floorMod, getYear } from '../../util/core/days';
import PagingBar from '../ui/PagingBar';
import ChoiceGrid from './ChoiceGrid';

const YEARS_PER_PAGE = 12;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

function YearChooser({ year, onSelect }) {
  const { today } = useToday();
  const [firstYear, setFirstYear] = useState(year - floorMod(year - MIN_YEAR, YEARS_PER_PAGE));
  const lastYear = firstYear + YEARS_PER_PAGE - 1;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);
  return (
    <>
      <PagingBar
        title={`${firstYear} – ${lastYear}`}
        unit="years"
        hasPrevious={firstYear > MIN_YEAR}
        hasNext={lastYear < MAX_YEAR}
        onStep={(step) => setFirstYear(firstYear + step * YEARS_PER_PAGE)}
      />
      <ChoiceGrid
        choices={years.map((choice) => ({
          label: String(choice),
          isSelected: choice === year,
          isCurrent: choice === getYear(today),
          onPress: () => onSelect(choice),
        }))}
      />
    </>
  );
}

export default YearChooser;
