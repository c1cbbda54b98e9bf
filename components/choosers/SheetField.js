import Chip from '../ui/Chip';
import { useSheet } from '../ui/useSheet';

/** Displays `text`, and opens `renderSheet(sheet)` to change it. */
function SheetField({ label, text, tone, renderSheet }) {
  const sheet = useSheet();
  return (
    <>
      <Chip
        aria-label={`${label}, ${text}`}
        label={text}
        tone={tone}
        onPress={() => sheet.open()}
      />
      {sheet.isMounted && renderSheet(sheet)}
    </>
  );
}

export default SheetField;
