import { useCalendarStore } from '../../context/AppContext';
import { findUnusedHex, MAX_COLOR_COUNT } from '../../util/core/colors';
import Card from '../ui/Card';
import ColorDot from '../ui/ColorDot';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import { useSheet } from '../ui/useSheet';
import AddRow from './AddRow';
import ColorSheet from './ColorSheet';
import DeleteColorPrompt from './DeleteColorPrompt';

function ColorSettings({ onWriteError }) {
  const colors = useCalendarStore((state) => state.colors);
  const editSheet = useSheet();
  const deleteSheet = useSheet();

  return (
    <>
      <SectionTitle>Colors</SectionTitle>
      <Card>
        {colors.map((color) => (
          <Row
            key={color.id}
            leading={<ColorDot hex={color.hex} />}
            label={color.name}
            hasChevron
            onPress={() => editSheet.open(color)}
          />
        ))}
        {colors.length < MAX_COLOR_COUNT ? (
          <AddRow
            label="Add color"
            onPress={() => editSheet.open({ name: '', hex: findUnusedHex(colors) })}
          />
        ) : (
          <Row label={`You can have up to ${MAX_COLOR_COUNT} colors.`} tone="softInk" />
        )}
      </Card>
      {editSheet.isMounted && (
        <ColorSheet sheet={editSheet} color={editSheet.value} onDelete={deleteSheet.open} />
      )}
      {deleteSheet.isMounted && (
        <DeleteColorPrompt
          sheet={deleteSheet}
          color={deleteSheet.value}
          onWriteError={onWriteError}
        />
      )}
    </>
  );
}

export default ColorSettings;
