import { createStore } from 'zustand';

export function createSettingsStore(database, deviceWeekStart) {
  const defaults = { defaultView: 'grid', weekStart: deviceWeekStart, theme: 'system' };
  const readSettings = () => database.readRecords('settings')[0] ?? defaults;

  return createStore((set) => ({
    ...readSettings(),
    updateSettings: (changes) =>
      database.runExclusive(async () => {
        await database.writeRecords({ settings: [{ ...readSettings(), ...changes }] });
        set(readSettings());
      }),
  }));
}
