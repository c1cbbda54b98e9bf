import { useHolidayStore } from '../../context/AppContext';
import { useIsOnline } from '../../context/useHolidayQueries';
import { OFFLINE_MESSAGE } from '../../util/core/holidayStatus';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import AddRow from './AddRow';
import CountryRow from './CountryRow';

function HolidaySettings({ onAddCountry, onWriteError }) {
  const countries = useHolidayStore((state) => state.countries);
  const isOnline = useIsOnline();
  return (
    <>
      <SectionTitle>Holiday calendars</SectionTitle>
      <Card>
        {countries.map((country) => (
          <CountryRow key={country.countryCode} country={country} onWriteError={onWriteError} />
        ))}
        <AddRow label="Add country" onPress={onAddCountry} />
      </Card>
      <Text variant="secondary" tone="softInk">
        {!isOnline && countries.length === 0
          ? OFFLINE_MESSAGE
          : 'Holidays come from Nager.Date. Your events are never sent.'}
      </Text>
    </>
  );
}

export default HolidaySettings;
