import { toIsoDate } from '../util/core/days';
import { FAKE_COUNTRIES } from './fakeHolidayData';

const COVERED_YEAR_SPAN = 50;

export function createFakeHolidayService({ delayMs = 0, shouldFail = () => false } = {}) {
  async function simulateRequest() {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (shouldFail()) throw new Error('Simulated holiday service failure');
  }

  return {
    async listCountries() {
      await simulateRequest();
      return Object.entries(FAKE_COUNTRIES).map(([countryCode, { name }]) => ({
        countryCode,
        name,
      }));
    },

    async getHolidays(countryCode, year) {
      await simulateRequest();
      if (Math.abs(year - new Date().getFullYear()) > COVERED_YEAR_SPAN) return [];
      const holidays = FAKE_COUNTRIES[countryCode]?.holidays ?? [];
      return holidays.map(([getDay, name, localName, regions = []]) => ({
        countryCode,
        date: toIsoDate(getDay(year)),
        name,
        localName: localName ?? name,
        global: regions.length === 0,
        regions,
      }));
    },
  };
}
