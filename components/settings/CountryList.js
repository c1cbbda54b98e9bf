import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClockStore, useHolidayStore, useStores } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { CONTENT_COLUMN, SIZE, SPACE } from '../../context/tokens';
import { useIsOnline } from '../../context/useHolidayQueries';
import { searchCountries } from '../../util/core/holidays';
import { OFFLINE_MESSAGE } from '../../util/core/holidayStatus';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Progress from '../ui/Progress';
import Row from '../ui/Row';
import Text from '../ui/Text';

function CountryList({ query, onSelect }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const regionCode = useClockStore((state) => state.regionCode);
  const enabledCountries = useHolidayStore((state) => state.countries);
  const { data, isError, refetch } = useQuery(useStores().holidayQueries.getCountryListOptions());

  if (!data && !isOnline) {
    return (
      <EmptyState icon={CloudOff} title={OFFLINE_MESSAGE} message="Go online to add a country." />
    );
  }
  if (!data && isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="Couldn’t load the countries"
        message="The holiday service didn’t answer."
      >
        <Button variant="primary" label="Retry" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (!data) return <Progress label="Loading countries…" />;

  function renderCountry({ item }) {
    const isEnabled = enabledCountries.some(({ countryCode }) => countryCode === item.countryCode);
    return (
      <View style={styles.row}>
        <Row
          label={item.name}
          trailing={
            <Text variant="control" tone="softInk">
              {isEnabled ? 'Added' : item.countryCode}
            </Text>
          }
          onPress={() => onSelect(item)}
        />
      </View>
    );
  }

  return (
    <>
      <Banner isError={false} message={!isOnline && OFFLINE_MESSAGE} />
      <FlatList
        data={searchCountries(data, query, regionCode)}
        keyExtractor={({ countryCode }) => countryCode}
        renderItem={renderCountry}
        initialNumToRender={16}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching countries."
            message="The holiday service doesn’t cover every country."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACE.lg }]}
      />
    </>
  );
}

export default CountryList;

const useStyles = createStyleHook((palette) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.gutter },
  row: { borderBottomWidth: SIZE.hairline, borderBottomColor: palette.line },
}));
