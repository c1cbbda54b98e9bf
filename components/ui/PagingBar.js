import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';
import TitleButton from './TitleButton';

/** A title between Previous and Next buttons, which call `onStep` with -1 or 1. */
function PagingBar({ title, unit, onStep, onTitlePress, hasPrevious = true, hasNext = true }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <TitleButton label={title} variant="section" onPress={onTitlePress} />
      ) : (
        <Text variant="section">{title}</Text>
      )}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

export default PagingBar;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
