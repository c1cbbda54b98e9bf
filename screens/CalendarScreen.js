import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import AddEventButton from '../components/calendar/AddEventButton';
import AgendaList from '../components/calendar/AgendaList';
import CalendarHeader from '../components/calendar/CalendarHeader';
import DamageNotice from '../components/calendar/DamageNotice';
import DaySheet from '../components/calendar/DaySheet';
import MonthGrid from '../components/calendar/MonthGrid';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import { useSheet } from '../components/ui/useSheet';
import { useSettingsStore, useToday, useViewStore } from '../context/AppContext';
import { toIsoDate } from '../util/core/days';
import { describeWriteError } from '../util/core/storageErrors';
import { useOpenOccurrence } from './useOpenOccurrence';

function CalendarScreen() {
  const navigation = useNavigation();
  const { today } = useToday();
  const view = useSettingsStore((state) => state.defaultView);
  const deferredView = useDeferredValue(view);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const jumpCount = useViewStore((state) => state.jumpCount);
  const jumpToDay = useViewStore((state) => state.jumpToDay);
  const [writeError, setWriteError] = useState(null);
  const daySheet = useSheet();
  const openOccurrence = useOpenOccurrence();
  const addEvent = useCallback(
    (day) => navigation.navigate('NewEvent', { date: toIsoDate(day) }),
    [navigation],
  );

  return (
    <Screen>
      <CalendarHeader
        view={view}
        onChangeView={(defaultView) => updateSettings({ defaultView }).catch(setWriteError)}
        onToday={() => jumpToDay(today)}
        onSearch={() => navigation.navigate('Search')}
        onSettings={() => navigation.navigate('Settings')}
      />
      <DamageNotice />
      <Banner message={describeWriteError(writeError)} onDismiss={() => setWriteError(null)} />
      {deferredView === 'grid' ? (
        <MonthGrid onOpenDay={daySheet.open} onAddEvent={addEvent} />
      ) : (
        <AgendaList key={jumpCount} onOpenOccurrence={openOccurrence} />
      )}
      <AddEventButton onPress={() => addEvent(today)} />
      {daySheet.isMounted && (
        <DaySheet
          sheet={daySheet}
          day={daySheet.value}
          onOpenOccurrence={openOccurrence}
          onAddEvent={addEvent}
        />
      )}
    </Screen>
  );
}

export default CalendarScreen;
