import { memo } from 'react';
import { useCalendarStore } from '../../context/AppContext';
import { usePalette } from '../../context/ThemeContext';
import { getBarColors } from '../../util/core/barColors';
import { findColor } from '../../util/core/colors';
import { memoize } from '../../util/core/memoize';
import { getGridRange, layOutMonth } from '../../util/core/monthLayout';
import WeekRow from './WeekRow';

function MonthPage({ daySource, weekStart, month, metrics, ...cellHandlers }) {
  const palette = usePalette();
  const colors = useCalendarStore((state) => state.colors);
  const findBarColors = memoize((colorId) => getBarColors(findColor(colors, colorId).hex, palette));
  const { fromDay, toDay } = getGridRange(month, weekStart);

  return layOutMonth(daySource.listDays(fromDay, toDay), metrics).map((week, weekIndex) => (
    <WeekRow
      key={weekIndex}
      week={week}
      month={month}
      metrics={metrics}
      findBarColors={findBarColors}
      {...cellHandlers}
    />
  ));
}

export default memo(MonthPage);
