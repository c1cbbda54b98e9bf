import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ColorSettings from '../components/settings/ColorSettings';
import GeneralSettings from '../components/settings/GeneralSettings';
import HolidaySettings from '../components/settings/HolidaySettings';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import ScrollBody from '../components/ui/ScrollBody';
import { describeWriteError } from '../util/core/storageErrors';

function SettingsScreen() {
  const navigation = useNavigation();
  const [writeError, setWriteError] = useState(null);
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <Banner message={describeWriteError(writeError)} onDismiss={() => setWriteError(null)} />
      <ScrollBody>
        <GeneralSettings onWriteError={setWriteError} />
        <ColorSettings onWriteError={setWriteError} />
        <HolidaySettings
          onAddCountry={() => navigation.navigate('AddCountry')}
          onWriteError={setWriteError}
        />
      </ScrollBody>
    </Screen>
  );
}

export default SettingsScreen;
