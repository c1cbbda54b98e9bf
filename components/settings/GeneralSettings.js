import { View } from 'react-native';
import { useSettingsStore } from '../../context/AppContext';
import SectionTitle from '../ui/SectionTitle';
import SegmentedRow from '../ui/SegmentedRow';

const SETTING_ROWS = [
  {
    name: 'defaultView',
    label: 'Default view',
    options: [
      { value: 'grid', label: 'Grid' },
      { value: 'list', label: 'List' },
    ],
  },
  {
    name: 'weekStart',
    label: 'First day of week',
    options: [
      { value: 0, label: 'Sunday' },
      { value: 1, label: 'Monday' },
    ],
  },
  {
    name: 'theme',
    label: 'Theme',
    options: [
      { value: 'system', label: 'System' },
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ],
  },
];

function GeneralSettings({ onWriteError }) {
  const settings = useSettingsStore();
  return (
    <>
      <SectionTitle>General</SectionTitle>
      <View>
        {SETTING_ROWS.map(({ name, label, options }) => (
          <SegmentedRow
            key={name}
            label={label}
            options={options}
            value={settings[name]}
            onChange={(value) => settings.updateSettings({ [name]: value }).catch(onWriteError)}
          />
        ))}
      </View>
    </>
  );
}

export default GeneralSettings;
