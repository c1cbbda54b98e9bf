import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { SIZE } from '../../context/tokens';
import { getMonth } from '../../util/core/days';
import { isAllDayOrMultiDay } from '../../util/core/daySource';
import DayCell from './DayCell';
import EventBar from './EventBar';

function WeekRow({ week, month, metrics, findBarColors, ...cellHandlers }) {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {week.cells.map(({ occurrences, ...cell }, column) => (
        <DayCell
          key={column}
          {...cell}
          titleList={occurrences.map(({ title }) => title).join(', ')}
          isInMonth={getMonth(cell.day) === month}
          metrics={metrics}
          {...cellHandlers}
        />
      ))}
      {/* The accessible name of each cell already includes these titles. */}
      <View aria-hidden style={styles.bars}>
        {week.bars.map(({ occurrence, ...bar }) => (
          <EventBar
            key={`${bar.column}/${bar.lane}`}
            {...bar}
            {...findBarColors(occurrence.colorId)[
              isAllDayOrMultiDay(occurrence) ? 'solid' : 'tinted'
            ]}
            title={occurrence.title}
            metrics={metrics}
          />
        ))}
      </View>
    </View>
  );
}

export default WeekRow;

const useStyles = createStyleHook((palette) => ({
  week: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: SIZE.hairline,
    borderTopColor: palette.line,
  },
  bars: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
