import { RULE_RANGES } from '../../util/core/ruleForm';
import Card from '../ui/Card';
import RadioList from '../ui/RadioList';
import Stepper from './Stepper';
import WeekdayChips from './WeekdayChips';

const KIND_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'everyNWeeks', label: 'Every N weeks' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

function PatternFields({ form, errors, onChange }) {
  return (
    <>
      <RadioList
        label="Frequency"
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Card>
        {form.kind === 'everyNWeeks' && (
          <Stepper
            label="Weeks"
            value={form.weekInterval}
            range={RULE_RANGES.weekInterval}
            error={errors?.weekInterval}
            onChange={(weekInterval) => onChange({ weekInterval })}
          />
        )}
        {(form.kind === 'weekly' || form.kind === 'everyNWeeks') && (
          <WeekdayChips
            weekdays={form.weekdays}
            error={errors?.weekdays}
            onChange={(weekdays) => onChange({ weekdays, followsStart: false })}
          />
        )}
        {form.kind === 'monthly' && (
          <Stepper
            label="Day of month"
            value={form.monthDay}
            range={RULE_RANGES.monthDay}
            error={errors?.monthDay}
            onChange={(monthDay) => onChange({ monthDay, followsStart: false })}
          />
        )}
      </Card>
    </>
  );
}

export default PatternFields;
