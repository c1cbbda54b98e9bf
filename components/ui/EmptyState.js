import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { CONTENT_COLUMN, RADIUS, SPACE } from '../../context/tokens';
import Icon from './Icon';
import Text from './Text';

/** A centered explanation for a screen or list without content. `children` are its actions. */
function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon glyph={icon} size={SPACE.xl} />
      </View>
      <View role="status" style={styles.texts}>
        <Text variant="section" style={styles.centered}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="value" tone="softInk" style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export default EmptyState;

const useStyles = createStyleHook((palette) => ({
  container: { ...CONTENT_COLUMN, alignItems: 'center', gap: SPACE.gutter, padding: SPACE.xl },
  badge: { padding: SPACE.gutter, borderRadius: RADIUS.round, backgroundColor: palette.panel },
  texts: { alignSelf: 'stretch', gap: SPACE.xs },
  centered: { textAlign: 'center' },
}));
