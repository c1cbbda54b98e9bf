import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../context/tokens';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An announced inline message. Renders nothing without `message`. */
function Notice({ message, detail, isError = true, actionLabel, onAction }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  const tone = isError ? 'danger' : 'softInk';
  return (
    <View role="alert" style={styles.notice}>
      <Icon glyph={isError ? CircleAlert : Info} tone={tone} />
      <View style={styles.texts}>
        <Text variant="control" tone={tone}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" tone="softInk">
            {detail}
          </Text>
        )}
      </View>
      {onAction && <Button variant="plain" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

export default Notice;

const useStyles = createStyleHook((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.card,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
  },
  texts: { flex: 1, padding: SPACE.md },
}));
