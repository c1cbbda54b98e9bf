/** Unpersisted state that several screens share. */
import { createStore } from 'zustand';
import { getMonth, getMonthStartDay } from '../core/days';

export function createViewStore(clock) {
  const getToday = () => clock.getState().today;
  const getOpeningDay = (month) =>
    month === getMonth(getToday()) ? getToday() : getMonthStartDay(month);

  const store = createStore((set, get) => ({
    /** The day of the last jump. */
    targetDay: getToday(),
    /** Increments on each jump; the list uses it as its React key. */
    jumpCount: 0,
    visibleMonth: getMonth(getToday()),
    /** `{context, onDone}`: the editor's request to the recurrence picker. */
    ruleRequest: null,

    jumpToDay: (day) =>
      set({ targetDay: day, visibleMonth: getMonth(day), jumpCount: get().jumpCount + 1 }),
    jumpToMonth: (month) => get().jumpToDay(getOpeningDay(month)),
    setVisibleMonth: (visibleMonth) => set({ visibleMonth }),
    stepMonth: (step) => set({ visibleMonth: get().visibleMonth + step }),
    setRuleRequest: (ruleRequest) => set({ ruleRequest }),

    /** Returns the day of the visible month at which the list opens. */
    getAnchorDay() {
      const { targetDay, visibleMonth } = get();
      return getMonth(targetDay) === visibleMonth ? targetDay : getOpeningDay(visibleMonth);
    },
  }));

  // A calendar that was left on today moves on with it.
  clock.subscribe(({ today }, { today: previousToday }) => {
    const { targetDay, visibleMonth, jumpToDay } = store.getState();
    const wasOnToday = targetDay === previousToday && visibleMonth === getMonth(previousToday);
    if (today !== previousToday && wasOnToday) jumpToDay(today);
  });

  return store;
}
