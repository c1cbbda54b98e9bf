import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useHolidayStore } from '../../context/AppContext';
import { listRegionCodes } from '../../util/core/holidays';
import { joinParts } from '../../util/core/phrases';
import { compareText } from '../../util/core/textFolding';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import RadioList from '../ui/RadioList';
import SectionTitle from '../ui/SectionTitle';
import Sheet from '../ui/Sheet';
import SheetBody from '../ui/SheetBody';
import { getRegionName } from './regionNames';

/** `status` comes from useCountryStatus. */
function CountrySheet({ sheet, country: { countryCode, name, region }, status, onWriteError }) {
  const { holidayYears, updateCountry, removeCountry } = useHolidayStore();
  const regionOptions = listRegionCodes(holidayYears, countryCode)
    .map((code) => ({ value: code, label: getRegionName(code) }))
    .sort((a, b) => compareText(a.label, b.label));

  function selectRegion(regionCode) {
    updateCountry(countryCode, { region: regionCode }).catch(onWriteError);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={name} subtitle={joinParts([status.summary, status.failure])}>
      <SheetBody>
        <ButtonRow>
          <Button
            icon={RefreshCw}
            label="Refresh"
            disabled={!status.canRefresh}
            onPress={status.refreshHolidays}
          />
          <Button
            icon={Trash}
            label="Remove"
            tone="danger"
            onPress={() => sheet.close(() => removeCountry(countryCode).catch(onWriteError))}
          />
        </ButtonRow>
        {regionOptions.length > 0 && (
          <>
            <SectionTitle>Region</SectionTitle>
            <RadioList
              label="Region"
              options={[{ value: null, label: 'Nationwide only' }, ...regionOptions]}
              value={region}
              onChange={selectRegion}
            />
          </>
        )}
      </SheetBody>
    </Sheet>
  );
}

export default CountrySheet;
