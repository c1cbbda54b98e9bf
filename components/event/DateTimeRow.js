import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/tokens';
import FieldError from '../ui/FieldError';
import LabelledRow from '../ui/LabelledRow';

function DateTimeRow({ label, error, children }) {
  return (
    <>
      <LabelledRow label={label}>
        <View style={styles.fields}>{children}</View>
      </LabelledRow>
      <FieldError message={error} />
    </>
  );
}

export default DateTimeRow;

const styles = StyleSheet.create({
  fields: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
