import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { RADIUS, SIZE } from '../../context/tokens';

function TodayRing({ isToday, size, children }) {
  const styles = useStyles();
  if (!isToday) return children;
  return <View style={[styles.ring, { width: size, height: size }]}>{children}</View>;
}

export default TodayRing;

const useStyles = createStyleHook((palette) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.ring,
    borderRadius: RADIUS.round,
    borderColor: palette.accent,
  },
}));
