import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { Platform, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../context/tokens';
import Card from '../ui/Card';
import TextField from '../ui/TextField';

function DetailFields({ getInputProps }) {
  return (
    <Card>
      <TextField icon={MapPin} label="Location" {...getInputProps('location')} />
      <TextField
        icon={Link}
        label="URL"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getInputProps('url')}
      />
      <TextField
        icon={NotebookText}
        label="Notes"
        multiline
        textAlignVertical="top"
        style={styles.notes}
        {...getInputProps('notes')}
      />
    </Card>
  );
}

export default DetailFields;

const styles = StyleSheet.create({
  notes: {
    minHeight: 2 * SIZE.touchTarget,
    maxHeight: 5 * SIZE.touchTarget,
    paddingVertical: SPACE.card,
    // A native multiline input grows with its content by default.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
