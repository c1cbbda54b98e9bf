import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import MonthPage from './MonthPage';

/** Positions one month in the pager. Only a change of the displayed month renders urgently. */
function PagerPage({ pageIndex, month, isCurrent, position, pageWidth, pageProps }) {
  const page = useMemo(() => <MonthPage month={month} {...pageProps} />, [month, pageProps]);
  const deferredPage = useDeferredValue(page, null);
  const isUrgent = isCurrent && deferredPage?.props.month !== month;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      inert={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {isUrgent ? page : deferredPage}
    </Animated.View>
  );
}

export default PagerPage;
