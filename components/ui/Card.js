import { Children } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '../../context/tokens';

/** A panel with a divider between its children. Renders nothing without children. */
function Card({ children, ...props }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View style={styles.card} {...props}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

export default Card;

const useStyles = createStyleHook((palette) => ({
  card: {
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
  },
  divided: { borderTopWidth: SIZE.hairline, borderTopColor: palette.line },
}));
