import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../context/ThemeContext';
import { RADIUS, SHADOW, SIZE, SPACE } from '../../context/tokens';
import IconButton from '../ui/IconButton';

function AddEventButton({ onPress }) {
  const styles = useStyles();
  const { bottom, right } = useSafeAreaInsets();
  return (
    <IconButton
      icon={Plus}
      label="Add event"
      tone="onAccent"
      style={[styles.button, { bottom: bottom + SPACE.gutter, right: right + SPACE.gutter }]}
      onPress={onPress}
    />
  );
}

export default AddEventButton;

const useStyles = createStyleHook((palette) => ({
  button: {
    position: 'absolute',
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
    boxShadow: SHADOW.floating,
  },
}));
