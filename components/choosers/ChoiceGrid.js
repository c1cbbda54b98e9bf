import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '../../context/tokens';
import ChoiceButton from './ChoiceButton';

/** Three columns of `choices`, each the props of a ChoiceButton. */
function ChoiceGrid({ choices }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {choices.map((choice) => (
        <ChoiceButton key={choice.label} style={styles.choice} {...choice} />
      ))}
    </View>
  );
}

export default ChoiceGrid;

const useStyles = createStyleHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: SIZE.row,
    borderWidth: SIZE.ring,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
  },
}));
