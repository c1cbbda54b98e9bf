import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useSettingsStore, useToday } from '../../context/AppContext';
import { SPACE } from '../../context/tokens';
import { formatMonth } from '../../util/core/dateFormat';
import { getMonth, getMonthStartDay, parseDay, toIsoDate } from '../../util/core/days';
import PagingBar from '../ui/PagingBar';
import Sheet from '../ui/Sheet';
import SheetBody from '../ui/SheetBody';
import ChoiceButton from './ChoiceButton';
import MonthChooser from './MonthChooser';
import WeekdayLabels from './WeekdayLabels';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function CalendarDay({ date, state, marking, onPress }) {
  const { today, dateFormat } = useToday();
  const day = parseDay(date.dateString);
  return (
    <ChoiceButton
      aria-label={dateFormat.formatFullDate(day)}
      label={date.day}
      tone={state === 'disabled' ? 'softInk' : 'ink'}
      isSelected={Boolean(marking)}
      isCurrent={day === today}
      onPress={() => onPress(date)}
    />
  );
}

function DateSheet({ sheet, title, day, onSelect }) {
  const weekStart = useSettingsStore((state) => state.weekStart);
  const [month, setMonth] = useState(getMonth(day));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function handleMonthSelect(selectedMonth) {
    setMonth(selectedMonth);
    setIsChoosingMonth(false);
  }

  function handleDayPress({ dateString }) {
    onSelect(parseDay(dateString));
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={title}>
      <SheetBody>
        {isChoosingMonth ? (
          <MonthChooser month={month} onSelect={handleMonthSelect} />
        ) : (
          <View style={styles.calendar}>
            <PagingBar
              title={formatMonth(month)}
              unit="month"
              onStep={(step) => setMonth(month + step)}
              onTitlePress={() => setIsChoosingMonth(true)}
            />
            <Calendar
              initialDate={toIsoDate(getMonthStartDay(month))}
              firstDay={weekStart}
              markedDates={{ [toIsoDate(day)]: { selected: true } }}
              onDayPress={handleDayPress}
              customHeader={WeekdayLabels}
              dayComponent={CalendarDay}
              theme={CALENDAR_THEME}
              disableMonthChange
              showSixWeeks
            />
          </View>
        )}
      </SheetBody>
    </Sheet>
  );
}

export default DateSheet;

const styles = StyleSheet.create({
  // Seven 44-point days need nearly the whole width of a 320-point screen.
  calendar: { marginHorizontal: -SPACE.md },
});
