import { memo } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { CONTENT_COLUMN, MAX_FONT_SCALE, SIZE, SPACE } from '../../context/tokens';
import { formatMonth } from '../../util/core/dateFormat';
import { getMonth } from '../../util/core/days';
import Text from '../ui/Text';
import DayBadge from './DayBadge';
import EventEntry from './EventEntry';
import HolidayEntry from './HolidayEntry';

const SECTION_PADDING = 6;
const EMPTY_MESSAGES = { emptyDay: 'Nothing planned', emptyMonth: 'Nothing planned this month' };

export function getAgendaRowHeight({ type, isFirstOfDay, isLastOfDay }, metrics) {
  if (type === 'month') return metrics.labelHeight;
  const topPadding = isFirstOfDay ? SECTION_PADDING : 0;
  const bottomPadding = isLastOfDay ? SECTION_PADDING + SIZE.hairline : 0;
  return metrics.rowHeight + topPadding + bottomPadding;
}

function AgendaRow(props) {
  const { row, metrics } = props;
  const styles = useStyles();
  const height = getAgendaRowHeight(row, metrics);

  if (row.type === 'start') {
    return (
      <View style={[styles.startNote, { height }]}>
        <Text variant="secondary" tone="softInk" maxFontSizeMultiplier={MAX_FONT_SCALE.list}>
          Nothing earlier
        </Text>
      </View>
    );
  }

  if (row.type === 'month') {
    return (
      <View style={[styles.row, styles.monthLabel, { height }]}>
        <Text
          role="heading"
          variant="overline"
          tone="softInk"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {formatMonth(getMonth(row.day))}
        </Text>
      </View>
    );
  }

  const badgeWidth = metrics.ringSize + SPACE.xl;
  return (
    <View
      style={[
        styles.row,
        row.isFirstOfDay && styles.first,
        row.isLastOfDay && styles.last,
        { height, paddingLeft: badgeWidth },
      ]}
    >
      {row.isFirstOfDay && (
        <DayBadge
          day={row.day}
          ringSize={metrics.ringSize}
          style={[styles.badge, { width: badgeWidth, height: metrics.rowHeight }]}
        />
      )}
      {row.type === 'event' && <EventEntry {...props} />}
      {row.type === 'holiday' && <HolidayEntry {...props} />}
      {row.type in EMPTY_MESSAGES && (
        <Text variant="value" tone="softInk" maxFontSizeMultiplier={MAX_FONT_SCALE.list}>
          {EMPTY_MESSAGES[row.type]}
        </Text>
      )}
    </View>
  );
}

export default memo(AgendaRow);

const useStyles = createStyleHook((palette) => ({
  row: {
    ...CONTENT_COLUMN,
    justifyContent: 'center',
    paddingRight: SPACE.gutter,
  },
  first: { paddingTop: SECTION_PADDING },
  last: {
    paddingBottom: SECTION_PADDING,
    borderBottomWidth: SIZE.hairline,
    borderBottomColor: palette.line,
  },
  badge: { position: 'absolute', top: SECTION_PADDING, left: 0 },
  startNote: { alignItems: 'center', justifyContent: 'center' },
  monthLabel: { paddingLeft: SPACE.gutter, backgroundColor: palette.panel },
}));
