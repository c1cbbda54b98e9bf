import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import MonthPage from './MonthPage';

/** Positions one month in the pager. An off-screen month renders at low priority. */
function PagerPage({ month, isCurrent, position, pageWidth, pageProps }) {
  const deferredProps = useDeferredValue(pageProps, null);
  const props = isCurrent ? pageProps : deferredProps;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (month - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {props && <MonthPage month={month} {...props} />}
    </Animated.View>
  );
}

export default PagerPage;
