import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import SearchResults from '../components/search/SearchResults';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import SearchField from '../components/ui/SearchField';
import { useOpenOccurrence } from './useOpenOccurrence';

function SearchScreen() {
  const navigation = useNavigation();
  const openOccurrence = useOpenOccurrence();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <ScreenHeader title="Search" onBack={navigation.goBack} />
      <SearchField label="Search events" value={query} onChangeText={setQuery} autoFocus />
      <SearchResults query={deferredQuery} onOpenOccurrence={openOccurrence} />
    </Screen>
  );
}

export default SearchScreen;
