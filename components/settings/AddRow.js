import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../context/tokens';
import Button from '../ui/Button';

function AddRow(props) {
  return <Button variant="plain" icon={Plus} style={styles.row} {...props} />;
}

export default AddRow;

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', minHeight: SIZE.row, paddingHorizontal: 0 },
});
