import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);
export const StoresContext = createContext(null);
export const TodayContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

export function useStores() {
  return useContext(StoresContext);
}

/** Returns `{today, zone, dateFormat}`. */
export function useToday() {
  return useContext(TodayContext);
}

export function useCalendarStore(selector) {
  return useStore(useStores().calendar, selector);
}

export function useSettingsStore(selector) {
  return useStore(useStores().settings, selector);
}

export function useHolidayStore(selector) {
  return useStore(useStores().holidays, selector);
}

export function useViewStore(selector) {
  return useStore(useStores().view, selector);
}

export function useClockStore(selector) {
  return useStore(useStores().clock, selector);
}
