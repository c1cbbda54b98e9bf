import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { CONTENT_COLUMN, MAX_FONT_SCALE, SIZE, SPACE } from '../../context/tokens';
import Text from '../ui/Text';
import ResultEntry from './ResultEntry';

export function getResultRowHeight(row, metrics) {
  return row.heading ? SIZE.row : metrics.rowHeight + SPACE.sm;
}

/** `row` is `{heading}` or `{occurrence}`. */
function ResultRow({ row, metrics, ...entryProps }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={[styles.row, { height: getResultRowHeight(row, metrics) }]}>
        {row.heading ? (
          <Text
            role="heading"
            variant="section"
            maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
            style={styles.heading}
          >
            {row.heading}
          </Text>
        ) : (
          <ResultEntry occurrence={row.occurrence} metrics={metrics} {...entryProps} />
        )}
      </View>
    </View>
  );
}

export default ResultRow;

const useStyles = createStyleHook((palette) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.gutter },
  row: {
    justifyContent: 'center',
    borderBottomWidth: SIZE.hairline,
    borderBottomColor: palette.line,
  },
  heading: { marginTop: SPACE.sm },
}));
