import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ServicesContext, StoresContext, TodayContext } from './AppContext';
import ThemeProvider from './ThemeContext';
import { useDeviceEvents } from './useDeviceEvents';

const selectToday = ({ today, zone, dateFormat }) => ({ today, zone, dateFormat });

function AppProvider({ services, stores, children }) {
  const theme = useStore(stores.settings, (state) => state.theme);
  const todayValue = useStore(stores.clock, useShallow(selectToday));
  const refreshClock = useStore(stores.clock, (state) => state.refreshClock);
  useDeviceEvents({ refreshClock, subscribeToNetwork: services.subscribeToNetwork });

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <TodayContext value={todayValue}>
          <QueryClientProvider client={stores.holidayQueries.queryClient}>
            <ThemeProvider theme={theme}>{children}</ThemeProvider>
          </QueryClientProvider>
        </TodayContext>
      </StoresContext>
    </ServicesContext>
  );
}

export default AppProvider;
