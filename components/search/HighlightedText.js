import { Text } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';

/** The inline content for a result of createSnippet. It inherits the font of its parent Text. */
function HighlightedText({ snippet: { prefix, match, suffix } }) {
  const styles = useStyles();
  return (
    <>
      {prefix}
      <Text testID="search-match" style={styles.match}>
        {match}
      </Text>
      {suffix}
    </>
  );
}

export default HighlightedText;

const useStyles = createStyleHook((palette) => ({
  match: { color: palette.ink, backgroundColor: palette.highlight },
}));
