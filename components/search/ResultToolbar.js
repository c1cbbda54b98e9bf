import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACE } from '../../context/tokens';
import { MAX_RESULT_COUNT } from '../../util/core/search';
import Chip from '../ui/Chip';
import Text from '../ui/Text';

// With more upcoming rows than this, the Past heading is below the keyboard.
const MAX_VISIBLE_UPCOMING_COUNT = 4;

/** Buttons that jump to each group of a long result list, and the truncation note. */
function ResultToolbar({ results: { upcoming, past, truncated }, onSelectGroup }) {
  const needsGroupButtons = upcoming.length > MAX_VISIBLE_UPCOMING_COUNT && past.length > 0;
  if (!needsGroupButtons && !truncated) return null;
  return (
    <View style={styles.toolbar}>
      {needsGroupButtons && (
        <View style={styles.buttons}>
          <Chip
            variant="outline"
            label={`Upcoming (${upcoming.length})`}
            onPress={() => onSelectGroup('Upcoming')}
          />
          <Chip
            variant="outline"
            label={`Past (${past.length})`}
            onPress={() => onSelectGroup('Past')}
          />
        </View>
      )}
      {truncated && (
        <Text variant="secondary" tone="softInk">
          {`Showing the nearest ${MAX_RESULT_COUNT} matches.`}
        </Text>
      )}
    </View>
  );
}

export default ResultToolbar;

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
  },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
});
