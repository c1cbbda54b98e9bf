import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import HolidayFetcher from '../components/calendar/HolidayFetcher';
import UndoToast from '../components/event/UndoToast';
import { usePalette } from '../context/ThemeContext';
import AddCountryScreen from './AddCountryScreen';
import CalendarScreen from './CalendarScreen';
import EventDetailScreen from './EventDetailScreen';
import EventEditorScreen from './EventEditorScreen';
import RepeatScreen from './RepeatScreen';
import SearchScreen from './SearchScreen';
import SettingsScreen from './SettingsScreen';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    // Screens render ScreenHeader, which looks the same on every platform.
    screenOptions: { headerShown: false, title: 'Dayribbon' },
    screens: {
      Calendar: CalendarScreen,
      EventDetail: EventDetailScreen,
      NewEvent: EventEditorScreen,
      EditEvent: EventEditorScreen,
      DuplicateEvent: EventEditorScreen,
      Repeat: RepeatScreen,
      Search: SearchScreen,
      Settings: SettingsScreen,
      AddCountry: AddCountryScreen,
    },
  }),
);

function RootNavigator() {
  const { isDark, paper } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: paper },
    }),
    [isDark, paper],
  );
  return (
    <>
      <Navigation theme={theme} />
      <HolidayFetcher />
      <UndoToast />
    </>
  );
}

export default RootNavigator;
