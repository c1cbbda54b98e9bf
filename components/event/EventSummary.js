import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { useServices, useToday } from '../../context/AppContext';
import { MAX_FONT_SCALE, SPACE } from '../../context/tokens';
import { parseDay } from '../../util/core/days';
import { describeEventZoneTime, describeOccurrenceTime } from '../../util/core/occurrenceWording';
import { joinParts } from '../../util/core/phrases';
import { describeRule } from '../../util/core/ruleWording';
import { formatUrl } from '../../util/core/urls';
import { useEventColor } from '../calendar/useEventColor';
import Card from '../ui/Card';
import ColorDot from '../ui/ColorDot';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { useAsyncAction } from '../ui/useAsyncAction';

const MAX_DISPLAY_TITLE_LENGTH = 60;

function EventSummary({ event, occurrence }) {
  const { links } = useServices();
  const { dateFormat } = useToday();
  const { runAction, error } = useAsyncAction();
  const { title, colorId, location, url, notes } = occurrence;
  const color = useEventColor(colorId);
  const [dateLine, timeLine] = describeOccurrenceTime(occurrence, dateFormat);
  const eventZoneLine = describeEventZoneTime(occurrence, event.timeZone, dateFormat);

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.color}>
          <ColorDot hex={color.hex} />
          <Text variant="control" tone="softInk" style={styles.colorName}>
            {color.name}
          </Text>
        </View>
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'header' : 'display'}
          selectable
          maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
        >
          {title}
        </Text>
      </View>
      <Card>
        <Row
          icon={Clock}
          label={dateLine}
          description={joinParts([timeLine, eventZoneLine], '\n')}
        />
        {event.rule && (
          <Row icon={Repeat} label={describeRule(event.rule, parseDay(event.start), dateFormat)} />
        )}
      </Card>
      <Card>
        {location && (
          <Row
            role="link"
            icon={MapPin}
            label={location}
            tone="accent"
            onPress={() => runAction(() => links.openMap(location))}
          />
        )}
        {url && (
          <Row
            role="link"
            icon={Link}
            label={formatUrl(url)}
            labelProps={{ numberOfLines: 2 }}
            tone="accent"
            onPress={() => runAction(() => links.openWebPage(url))}
          />
        )}
      </Card>
      <Notice message={error && 'No app on this phone could open the link.'} />
      <Card>
        {notes && <Row icon={NotebookText} label={notes} labelProps={{ selectable: true }} />}
      </Card>
    </>
  );
}

export default EventSummary;

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs, marginTop: SPACE.xs },
  color: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  colorName: { flex: 1 },
});
