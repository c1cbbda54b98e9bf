import { StyleSheet } from 'react-native';
import { SIZE } from '../../context/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

function IconButton({ icon, label, tone = 'ink', size = SIZE.largeIcon, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon glyph={icon} tone={tone} size={size} />
    </Touchable>
  );
}

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
