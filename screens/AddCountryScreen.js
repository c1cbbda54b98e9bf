import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import CountryList from '../components/settings/CountryList';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import SearchField from '../components/ui/SearchField';
import { useAsyncAction } from '../components/ui/useAsyncAction';
import { useHolidayStore } from '../context/AppContext';
import { describeWriteError } from '../util/core/storageErrors';

function AddCountryScreen() {
  const navigation = useNavigation();
  const addCountry = useHolidayStore((state) => state.addCountry);
  const { runAction, error, clearError } = useAsyncAction();
  const [query, setQuery] = useState('');

  const handleSelect = (country) =>
    runAction(async () => {
      await addCountry(country);
      navigation.popTo('Settings');
    });

  return (
    <Screen>
      <ScreenHeader title="Add country" onBack={navigation.goBack} />
      <Banner message={describeWriteError(error)} onDismiss={clearError} />
      <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      <CountryList query={query} onSelect={handleSelect} />
    </Screen>
  );
}

export default AddCountryScreen;
