import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import MonthPage from './MonthPage';

/** Positions one month in the pager. It renders at low priority, unless it is in view and empty. */
function PagerPage({ pageIndex, month, isCurrent, position, pageWidth, pageProps }) {
  const content = useMemo(
    () => ({ pageIndex, props: { ...pageProps, month } }),
    [month, pageIndex, pageProps],
  );
  const deferredContent = useDeferredValue(content, null);
  const isUrgent = isCurrent && deferredContent?.pageIndex !== pageIndex;
  const renderedContent = isUrgent ? content : deferredContent;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      inert={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {renderedContent && <MonthPage {...renderedContent.props} />}
    </Animated.View>
  );
}

export default PagerPage;
