import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '../../context/tokens';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import SegmentedControl from '../ui/SegmentedControl';
import MonthTitle from './MonthTitle';

const VIEW_OPTIONS = [
  { value: 'grid', label: 'Grid', icon: LayoutGrid },
  { value: 'list', label: 'List', icon: List },
];

function CalendarHeader({ view, onChangeView, onToday, onSearch, onSettings }) {
  const { width, fontScale } = useWindowDimensions();
  const settingsButton = <IconButton icon={Settings} label="Settings" onPress={onSettings} />;
  const searchButton = <IconButton icon={Search} label="Search" onPress={onSearch} />;
  const todayButton = <Chip variant="outline" label="Today" onPress={onToday} />;
  const viewToggle = (
    <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
  );
  const fitsOneRow = width >= SIZE.maxContentWidth * fontScale;

  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {settingsButton}
          {fitsOneRow && viewToggle}
        </View>
        <MonthTitle />
        <View style={[styles.side, styles.end]}>
          {fitsOneRow && todayButton}
          {searchButton}
        </View>
      </View>
      {!fitsOneRow && (
        <View style={styles.controlRow}>
          {viewToggle}
          {todayButton}
        </View>
      )}
    </>
  );
}

export default CalendarHeader;

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.xs,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  end: { justifyContent: 'flex-end' },
  controlRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
