import LabelledRow from './LabelledRow';
import SegmentedControl from './SegmentedControl';

function SegmentedRow({ label, labelVariant, ...controlProps }) {
  return (
    <LabelledRow label={label} labelVariant={labelVariant}>
      <SegmentedControl label={label} {...controlProps} />
    </LabelledRow>
  );
}

export default SegmentedRow;
