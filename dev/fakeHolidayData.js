/** A subset of the holidays of a few countries, as rules that give a day in any year. */
import { createMonth, findDayInMonth, floorMod, getWeekday } from '../util/core/days';

const MONDAY = 1;
const THURSDAY = 4;

const createFixedRule = (month, dayOfMonth) => (year) =>
  findDayInMonth(createMonth(year, month - 1), dayOfMonth);

/** The first `weekday` on or after the given date. */
const createWeekdayRule = (month, dayOfMonth, weekday) => (year) => {
  const day = createFixedRule(month, dayOfMonth)(year);
  return day + floorMod(weekday - getWeekday(day), 7);
};

/** Easter is the Sunday after the paschal full moon. Valid from 1900 to 2199. */
const createEasterRule = (dayOffset) => (year) => {
  const moonAge = (19 * (year % 19) + 24) % 30;
  const fullMoon = createFixedRule(3, 21)(year) + (moonAge >= 28 ? moonAge - 1 : moonAge);
  return fullMoon + 7 - getWeekday(fullMoon) + dayOffset;
};

const UK_EXCEPT_SCOTLAND = ['GB-ENG', 'GB-NIR', 'GB-WLS'];

// Each holiday is [getDay, name, localName, regions].
export const FAKE_COUNTRIES = {
  AQ: { name: 'Antarctica', holidays: [] },
  DE: {
    name: 'Germany',
    holidays: [
      [createFixedRule(1, 1), "New Year's Day", 'Neujahr'],
      [createFixedRule(1, 6), 'Epiphany', 'Heilige Drei Könige', ['DE-BW', 'DE-BY', 'DE-ST']],
      [createEasterRule(-2), 'Good Friday', 'Karfreitag'],
      [createEasterRule(1), 'Easter Monday', 'Ostermontag'],
      [createFixedRule(5, 1), 'Labour Day', 'Tag der Arbeit'],
      [createEasterRule(39), 'Ascension Day', 'Christi Himmelfahrt'],
      [createEasterRule(50), 'Whit Monday', 'Pfingstmontag'],
      [createFixedRule(10, 3), 'German Unity Day', 'Tag der Deutschen Einheit'],
      [createFixedRule(12, 25), 'Christmas Day', 'Erster Weihnachtstag'],
      [createFixedRule(12, 26), "St. Stephen's Day", 'Zweiter Weihnachtstag'],
    ],
  },
  FR: {
    name: 'France',
    holidays: [
      [createFixedRule(1, 1), "New Year's Day", "Jour de l'an"],
      [createEasterRule(1), 'Easter Monday', 'Lundi de Pâques'],
      [createFixedRule(5, 1), 'Labour Day', 'Fête du Travail'],
      [createFixedRule(7, 14), 'Bastille Day', 'Fête nationale'],
      [createFixedRule(12, 25), 'Christmas Day', 'Noël'],
    ],
  },
  GB: {
    name: 'United Kingdom',
    holidays: [
      [createFixedRule(1, 1), "New Year's Day", null, [...UK_EXCEPT_SCOTLAND, 'GB-SCT']],
      [createEasterRule(-2), 'Good Friday'],
      [createEasterRule(1), 'Easter Monday', null, UK_EXCEPT_SCOTLAND],
      [createWeekdayRule(5, 1, MONDAY), 'Early May Bank Holiday'],
      [createWeekdayRule(5, 25, MONDAY), 'Spring Bank Holiday'],
      [createWeekdayRule(8, 1, MONDAY), 'Summer Bank Holiday', null, ['GB-SCT']],
      [createWeekdayRule(8, 25, MONDAY), 'Summer Bank Holiday', null, UK_EXCEPT_SCOTLAND],
      [createFixedRule(12, 25), 'Christmas Day'],
    ],
  },
  JP: {
    name: 'Japan',
    holidays: [
      [createFixedRule(1, 1), "New Year's Day", '元日'],
      [createWeekdayRule(1, 8, MONDAY), 'Coming of Age Day', '成人の日'],
      [createFixedRule(2, 11), 'Foundation Day', '建国記念の日'],
      [createFixedRule(5, 3), 'Constitution Memorial Day', '憲法記念日'],
      [createFixedRule(5, 5), "Children's Day", 'こどもの日'],
      [createWeekdayRule(7, 15, MONDAY), 'Marine Day', '海の日'],
      [createFixedRule(11, 3), 'Culture Day', '文化の日'],
    ],
  },
  TR: {
    name: 'Türkiye',
    holidays: [
      [createFixedRule(1, 1), "New Year's Day", 'Yılbaşı'],
      [createFixedRule(10, 29), 'Republic Day', 'Cumhuriyet Bayramı'],
    ],
  },
  US: {
    name: 'United States',
    holidays: [
      [createFixedRule(1, 1), "New Year's Day"],
      [createWeekdayRule(1, 15, MONDAY), 'Martin Luther King, Jr. Day'],
      [createEasterRule(-2), 'Good Friday', null, ['US-CT', 'US-NJ', 'US-TX']],
      [createEasterRule(-2), 'Good Friday', null, ['US-TX']],
      [createWeekdayRule(5, 25, MONDAY), 'Memorial Day'],
      [createFixedRule(7, 4), 'Independence Day'],
      [createWeekdayRule(9, 1, MONDAY), 'Labor Day'],
      [createWeekdayRule(11, 22, THURSDAY), 'Thanksgiving Day'],
      [createFixedRule(12, 25), 'Christmas Day'],
    ],
  },
};
