import Flag from 'lucide-react-native/icons/flag';
import { SIZE } from '../../context/tokens';
import { joinParts } from '../../util/core/phrases';
import Icon from '../ui/Icon';
import EntryLayout from './EntryLayout';

function HolidayEntry({ row: { holiday }, metrics }) {
  const { localName, name, countryName } = holiday;
  return (
    <EntryLayout
      metrics={metrics}
      tone="holiday"
      times={['Holiday']}
      marker={<Icon glyph={Flag} tone="holiday" size={SIZE.markerIcon} />}
      title={localName}
      detail={joinParts([name !== localName && name, countryName])}
    />
  );
}

export default HolidayEntry;
