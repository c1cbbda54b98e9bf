import { useViewStore } from '../../context/AppContext';
import { formatMonth } from '../../util/core/dateFormat';
import MonthChooser from '../choosers/MonthChooser';
import Sheet from '../ui/Sheet';
import SheetBody from '../ui/SheetBody';
import TitleButton from '../ui/TitleButton';
import { useSheet } from '../ui/useSheet';

function MonthTitle() {
  const month = useViewStore((state) => state.visibleMonth);
  const jumpToMonth = useViewStore((state) => state.jumpToMonth);
  const sheet = useSheet();

  function handleSelect(selectedMonth) {
    jumpToMonth(selectedMonth);
    sheet.close();
  }

  return (
    <>
      <TitleButton
        label={formatMonth(month)}
        variant="header"
        accessibilityHint="Choose a month and year"
        onPress={() => sheet.open()}
      />
      {sheet.isMounted && (
        <Sheet sheet={sheet} title="Go to month">
          <SheetBody>
            <MonthChooser month={month} onSelect={handleSelect} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

export default MonthTitle;
