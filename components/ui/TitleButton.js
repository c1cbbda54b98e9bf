import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, SIZE, SPACE } from '../../context/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A title that opens a chooser. */
function TitleButton({ label, variant, ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </Text>
      <Icon glyph={ChevronDown} size={SIZE.smallIcon} />
    </Touchable>
  );
}

export default TitleButton;

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
