import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/tokens';
import { SWATCHES } from '../../util/core/colors';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

function SwatchGrid({ hex, onChange }) {
  return (
    <View role="radiogroup" aria-label="Shade" style={styles.grid}>
      {SWATCHES.map((swatch) => (
        <View key={swatch.hex} style={styles.cell}>
          <Touchable
            role="radio"
            aria-label={swatch.name}
            aria-checked={swatch.hex === hex}
            style={[styles.swatch, { backgroundColor: swatch.hex }]}
            onPress={() => onChange(swatch.hex)}
          >
            {swatch.hex === hex && <Icon glyph={Check} tone="onSolid" />}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

export default SwatchGrid;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: SPACE.inline },
  swatch: { alignItems: 'center', borderRadius: RADIUS.round },
});
