import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useCalendarStore } from '../../context/AppContext';
import { describeWriteError } from '../../util/core/storageErrors';
import { validateColorName } from '../../util/core/validation';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import SheetBody from '../ui/SheetBody';
import Text from '../ui/Text';
import TextField from '../ui/TextField';
import { useAsyncAction } from '../ui/useAsyncAction';
import SwatchGrid from './SwatchGrid';

/** Edits `color`, or creates one if it has no `id`. */
function ColorSheet({ sheet, color, onDelete }) {
  const colors = useCalendarStore((state) => state.colors);
  const saveColor = useCalendarStore((state) => state.saveColor);
  const { runAction, error } = useAsyncAction();
  const [name, setName] = useState(color.name);
  const [hex, setHex] = useState(color.hex);
  const [nameError, setNameError] = useState(null);
  const otherColors = colors.filter(({ id }) => id !== color.id);
  const isLastColor = otherColors.length === 0;

  function handleChangeName(text) {
    setName(text);
    setNameError(null);
  }

  const handleSave = () =>
    runAction(async () => {
      const message = validateColorName(name, otherColors);
      setNameError(message);
      if (message) return;
      await saveColor({ id: color.id, name: name.trim(), hex });
      sheet.close();
    });

  return (
    <Sheet sheet={sheet} title={color.id ? 'Edit color' : 'New color'}>
      <SheetBody>
        <Card>
          <TextField
            label="Name"
            value={name}
            error={nameError}
            onChangeText={handleChangeName}
            enterKeyHint="done"
          />
        </Card>
        <SwatchGrid hex={hex} onChange={setHex} />
        <Notice message={describeWriteError(error)} />
        {isLastColor && (
          <Text variant="secondary" tone="softInk">
            At least one color must remain.
          </Text>
        )}
        <ButtonRow>
          {color.id && (
            <Button
              icon={Trash}
              label="Delete"
              tone="danger"
              disabled={isLastColor}
              onPress={() => sheet.close(() => onDelete(color))}
            />
          )}
          <Button variant="primary" label="Save" onPress={handleSave} />
        </ButtonRow>
      </SheetBody>
    </Sheet>
  );
}

export default ColorSheet;
