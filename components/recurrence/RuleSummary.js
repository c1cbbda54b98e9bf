import { StyleSheet, View } from 'react-native';
import { useToday } from '../../context/AppContext';
import { CONTENT_COLUMN, MAX_FONT_SCALE, SPACE } from '../../context/tokens';
import { describeNextDates, describeRule } from '../../util/core/ruleWording';
import Text from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

function getSummaryLines(parsed, anchorDay, dateFormat) {
  if (parsed.errors) return ['Not complete yet', 'Check the message below.'];
  if (!parsed.rule) return ['Does not repeat', dateFormat.formatFullDate(anchorDay)];
  return [
    describeRule(parsed.rule, anchorDay, dateFormat),
    describeNextDates(parsed, anchorDay, dateFormat),
  ];
}

/** The live sentence and the next dates for `parsed`, a result of parseRuleForm. */
function RuleSummary({ parsed, anchorDay }) {
  const { dateFormat } = useToday();
  const [sentence, preview] = getSummaryLines(parsed, anchorDay, dateFormat);
  useAnnouncement(parsed.errors ? null : sentence);
  return (
    <View role="status" style={styles.summary}>
      <Text variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {sentence}
      </Text>
      <Text variant="secondary" tone="softInk" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {preview}
      </Text>
    </View>
  );
}

export default RuleSummary;

const styles = StyleSheet.create({
  summary: {
    ...CONTENT_COLUMN,
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
});
