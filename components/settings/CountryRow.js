import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useHolidayStore } from '../../context/AppContext';
import { usePalette } from '../../context/ThemeContext';
import { SPACE } from '../../context/tokens';
import { joinParts } from '../../util/core/phrases';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Toggle from '../ui/Toggle';
import Touchable from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useSheet } from '../ui/useSheet';
import CountrySheet from './CountrySheet';
import { getRegionName } from './regionNames';
import { useCountryStatus } from './useCountryStatus';

function CountryRow({ country, onWriteError }) {
  const { countryCode, name, region, visible } = country;
  const palette = usePalette();
  const updateCountry = useHolidayStore((state) => state.updateCountry);
  const status = useCountryStatus(country);
  const sheet = useSheet();
  useAnnouncement(status.failure && `${name}: ${status.failure}`);

  return (
    <View style={styles.row}>
      <Touchable style={styles.button} onPress={() => sheet.open()}>
        <View style={styles.texts}>
          <Text>{joinParts([name, region && getRegionName(region)])}</Text>
          <Text variant="secondary" tone="softInk">
            {status.summary}
            {status.summary && status.failure && ' · '}
            <Text variant="secondary" tone="danger">
              {status.failure}
            </Text>
          </Text>
        </View>
        {status.isFetching && <ActivityIndicator aria-hidden color={palette.accent} />}
        {!status.failure && <Icon glyph={ChevronRight} />}
      </Touchable>
      {status.failure && <Button variant="plain" label="Retry" onPress={status.refreshHolidays} />}
      <Toggle
        label={`Show ${name}`}
        value={visible}
        onChange={(value) => updateCountry(countryCode, { visible: value }).catch(onWriteError)}
      />
      {sheet.isMounted && (
        <CountrySheet sheet={sheet} country={country} status={status} onWriteError={onWriteError} />
      )}
    </View>
  );
}

export default CountryRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  texts: { flex: 1, paddingVertical: SPACE.sm },
});
