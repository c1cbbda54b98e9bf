import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../context/ThemeContext';

/** Applies the top and side safe areas. Scrolling content applies the bottom one itself. */
function Screen({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

export default Screen;

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.paper },
}));
