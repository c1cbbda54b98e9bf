import { formatWeekday } from './dateFormat';
import { getDayOfMonth, listWeekdays, parseDay, toIsoDate } from './days';
import { formatList, joinParts } from './phrases';
import { listScheduleDays } from './schedule';

const PREVIEW_DATE_COUNT = 3;

const FREQUENCY_WORDS = {
  daily: { adverb: 'Daily', unit: 'days' },
  weekly: { adverb: 'Weekly', unit: 'weeks' },
  monthly: { adverb: 'Monthly', unit: 'months' },
  yearly: { adverb: 'Yearly', unit: 'years' },
};

function describeDays({ freq, byWeekday, byMonthDay, weekStart }, startDay, dateFormat) {
  switch (freq) {
    case 'weekly': {
      const weekdays = listWeekdays(weekStart).filter((weekday) => byWeekday.includes(weekday));
      return formatList(weekdays.map(formatWeekday));
    }
    case 'monthly':
      return `day ${byMonthDay ?? getDayOfMonth(startDay)}`;
    case 'yearly':
      return dateFormat.formatDayAndMonth(startDay);
    default:
      return null;
  }
}

function describeEnding({ until, count }, dateFormat) {
  if (until) return `until ${dateFormat.formatShortDateWithYear(parseDay(until))}`;
  if (count) return count === 1 ? 'once' : `${count} times`;
  return null;
}

/** Example: 'Every 2 weeks on Tuesday, 10 times'. */
export function describeRule(rule, startDay, dateFormat) {
  const { adverb, unit } = FREQUENCY_WORDS[rule.freq];
  const frequency = rule.interval === 1 ? adverb : `Every ${rule.interval} ${unit}`;
  const pattern = joinParts([frequency, describeDays(rule, startDay, dateFormat)], ' on ');
  return joinParts([pattern, describeEnding(rule, dateFormat)], ', ');
}

/** Example: '11 May, 25 May, 8 Jun … last on 14 Sep 2027'. */
export function describeNextDates({ rule, schedule }, fromDay, dateFormat) {
  const days = listScheduleDays(schedule, fromDay, schedule.lastDay, PREVIEW_DATE_COUNT);
  const dates = days.map((day) => dateFormat.formatShortDateNear(day, fromDay));
  const dateList = dates.join(dates.some((date) => date.includes(',')) ? '; ' : ', ');
  if (days.includes(schedule.lastDay)) return dateList;
  if (!rule.until && !rule.count) return `${dateList} …`;
  const lastDate = dateFormat.formatShortDateWithYear(schedule.lastDay);
  return days.length > 0 ? `${dateList} … last on ${lastDate}` : `Last on ${lastDate}`;
}

/** Returns a warning if `rule` skips months or years, otherwise null. */
export function describeSkippedDates({ freq, byMonthDay }, startDay, dateFormat) {
  if (freq === 'monthly' && byMonthDay > 28) {
    return `Months without a day ${byMonthDay} are skipped.`;
  }
  if (freq === 'yearly' && toIsoDate(startDay).endsWith('-02-29')) {
    return `Years without ${dateFormat.formatDayAndMonth(startDay)} are skipped.`;
  }
  return null;
}
