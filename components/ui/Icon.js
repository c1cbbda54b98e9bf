import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { SIZE } from '../../context/tokens';

/** A decorative Lucide icon; the surrounding control carries the accessible name. */
function Icon({ glyph: Glyph, tone = 'softInk', size = SIZE.icon }) {
  const palette = usePalette();
  return <Glyph aria-hidden color={palette[tone]} size={size} style={styles.icon} />;
}

export default memo(Icon);

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
