import { RULE_RANGES } from '../../util/core/ruleForm';
import DateField from '../choosers/DateField';
import Card from '../ui/Card';
import FieldError from '../ui/FieldError';
import Row from '../ui/Row';
import SegmentedRow from '../ui/SegmentedRow';
import Stepper from './Stepper';

const ENDING_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After' },
];

function EndingFields({ form, errors, onChange }) {
  return (
    <>
      <SegmentedRow
        label="Ends"
        labelVariant="section"
        options={ENDING_OPTIONS}
        value={form.ending}
        onChange={(ending) => onChange({ ending })}
      />
      <Card>
        {form.ending === 'until' && (
          <>
            <Row
              label="Last day"
              trailing={
                <DateField
                  label="Last day"
                  day={form.untilDay}
                  onChange={(untilDay) => onChange({ untilDay })}
                />
              }
            />
            <FieldError message={errors?.untilDay} />
          </>
        )}
        {form.ending === 'count' && (
          <Stepper
            label="Occurrences"
            value={form.count}
            range={RULE_RANGES.count}
            error={errors?.count}
            onChange={(count) => onChange({ count })}
          />
        )}
      </Card>
    </>
  );
}

export default EndingFields;
