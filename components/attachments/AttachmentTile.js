import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { useAttachmentFile } from './useAttachmentFile';

function AttachmentTile({ attachment, onPress, onRemove }) {
  const styles = useStyles();
  const { isMissing, imageProps } = useAttachmentFile(attachment);
  const { fileName } = attachment;

  return (
    <View>
      <Touchable aria-label={fileName} style={styles.tile} onPress={onPress}>
        {imageProps ? (
          <Image {...imageProps} style={StyleSheet.absoluteFill} />
        ) : (
          <>
            <Icon glyph={isMissing ? FileX : FileText} size={SIZE.largeIcon} />
            <Text
              variant="caption"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {fileName}
            </Text>
          </>
        )}
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove ${fileName}`} style={styles.removeButton} onPress={onRemove}>
          <View style={styles.removeBadge}>
            <Icon glyph={X} tone="paper" size={SIZE.markerIcon} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export default AttachmentTile;

const useStyles = createStyleHook((palette) => ({
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
    overflow: 'hidden',
  },
  removeButton: { position: 'absolute', top: -SPACE.md, right: -SPACE.md, alignItems: 'center' },
  removeBadge: {
    padding: SPACE.xs,
    borderWidth: SIZE.ring,
    borderColor: palette.paper,
    borderRadius: RADIUS.round,
    backgroundColor: palette.ink,
  },
}));
