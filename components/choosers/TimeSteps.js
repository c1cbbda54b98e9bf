import { StyleSheet } from 'react-native';
import { SIZE } from '../../context/tokens';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../../util/core/days';
import VirtualList from '../ui/VirtualList';
import TimeStep from './TimeStep';

const STEP_MINUTES = 15;
const VISIBLE_STEP_COUNT = 6.5;
const STEPS = Array.from(
  { length: MINUTES_PER_DAY / STEP_MINUTES },
  (_, index) => index * STEP_MINUTES,
);

/** The times of one day from `firstMinute`. `getDuration`, if given, labels each with a length. */
function TimeSteps({ minuteOfDay, firstMinute = 0, getDuration, onSelect }) {
  const steps = [...new Set([...STEPS, minuteOfDay])].sort(
    (a, b) => getMinuteOfDay(a - firstMinute) - getMinuteOfDay(b - firstMinute),
  );

  const renderStep = ({ item: step }) => (
    <TimeStep
      minuteOfDay={step}
      duration={getDuration?.(step)}
      isSelected={step === minuteOfDay}
      onSelect={onSelect}
    />
  );

  return (
    <VirtualList
      data={steps}
      extraData={minuteOfDay}
      keyExtractor={String}
      renderItem={renderStep}
      getFixedItemSize={() => SIZE.touchTarget}
      estimatedItemSize={SIZE.touchTarget}
      initialScrollIndex={Math.max(0, steps.indexOf(minuteOfDay) - 2)}
      style={styles.list}
    />
  );
}

export default TimeSteps;

const styles = StyleSheet.create({
  list: { height: VISIBLE_STEP_COUNT * SIZE.touchTarget, flexGrow: 0, flexShrink: 1 },
});
