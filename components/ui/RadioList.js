import Check from 'lucide-react-native/icons/check';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

/** A single choice among `options`, each `{value, label}`. */
function RadioList({ label, options, value, onChange }) {
  return (
    <Card role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          trailing={option.value === value && <Icon glyph={Check} tone="accent" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}

export default RadioList;
