import { useToday } from '../../context/AppContext';
import { formatZone } from '../../util/core/dateFormat';
import { getDay, getMinuteOfDay } from '../../util/core/days';
import {
  getEndDay,
  isClockDifferent,
  setEndDay,
  setEndMinute,
  setStartDay,
  setStartMinute,
} from '../../util/core/draftTimes';
import { getRuleContext } from '../../util/core/eventDraft';
import { describeRule, describeSkippedDates } from '../../util/core/ruleWording';
import DateField from '../choosers/DateField';
import TimeField from '../choosers/TimeField';
import Card from '../ui/Card';
import FieldError from '../ui/FieldError';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Toggle from '../ui/Toggle';
import DateTimeRow from './DateTimeRow';

function ScheduleFields({ draft, errors, onChange, onEditRule }) {
  const { zone, dateFormat } = useToday();
  const { allDay, start, end } = draft;
  const { rule, anchorDay } = getRuleContext(draft);
  const endTone = errors.end ? 'danger' : 'ink';

  return (
    <>
      <Card>
        <Row
          label="All day"
          trailing={
            <Toggle
              label="All day"
              value={allDay}
              onChange={(value) => onChange({ ...draft, allDay: value })}
            />
          }
        />
        <DateTimeRow label="Starts">
          <DateField
            label="Start date"
            day={getDay(start)}
            onChange={(day) => onChange(setStartDay(draft, day))}
          />
          {!allDay && (
            <TimeField
              label="Start time"
              minuteOfDay={getMinuteOfDay(start)}
              onChange={(minute) => onChange(setStartMinute(draft, minute))}
            />
          )}
        </DateTimeRow>
        <DateTimeRow label="Ends" error={errors.end}>
          <DateField
            label="End date"
            day={getEndDay(draft)}
            tone={endTone}
            onChange={(day) => onChange(setEndDay(draft, day))}
          />
          {!allDay && (
            <TimeField
              label="End time"
              minuteOfDay={getMinuteOfDay(end)}
              firstMinute={getMinuteOfDay(start)}
              getDuration={(minute) => setEndMinute(draft, minute).end - start}
              tone={endTone}
              onChange={(minute) => onChange(setEndMinute(draft, minute))}
            />
          )}
        </DateTimeRow>
        {isClockDifferent(draft, zone) && (
          <Row label="Time zone" value={formatZone(draft.timeZone)} />
        )}
        <>
          <Row
            label="Repeat"
            value={rule ? describeRule(rule, anchorDay, dateFormat) : 'None'}
            hasChevron
            onPress={onEditRule}
          />
          <FieldError message={errors.rule} />
        </>
      </Card>
      <Notice isError={false} message={rule && describeSkippedDates(rule, anchorDay, dateFormat)} />
    </>
  );
}

export default ScheduleFields;
