import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../context/AppContext';
import { SPACE } from '../../context/tokens';
import { parseTimeInput } from '../../util/core/typedInput';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';
import TimeSteps from './TimeSteps';

function TimeSheet({ sheet, title, onSelect, ...stepProps }) {
  const { dateFormat } = useToday();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const typed = parseTimeInput(text);

  function selectTime(minuteOfDay) {
    onSelect(minuteOfDay);
    sheet.close();
  }

  function handleChangeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function handleSubmit() {
    if (text.trim() === '') sheet.close();
    else if (typed.error) setError(typed.error);
    else selectTime(typed.minuteOfDay);
  }

  return (
    <Sheet
      sheet={sheet}
      title={title}
      subtitle={dateFormat.formatTime(typed.minuteOfDay ?? stepProps.minuteOfDay)}
    >
      <View style={styles.field}>
        <Card>
          <TextField
            icon={Clock}
            label="Type a time"
            value={text}
            error={error}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              <Button variant="plain" label="Done" style={styles.done} onPress={handleSubmit} />
            }
          />
        </Card>
      </View>
      <TimeSteps onSelect={selectTime} {...stepProps} />
    </Sheet>
  );
}

export default TimeSheet;

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  done: { marginRight: -SPACE.md },
});
