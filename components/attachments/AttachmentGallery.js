import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/tokens';
import AttachmentPreview from './AttachmentPreview';
import AttachmentTile from './AttachmentTile';

function AttachmentGallery({ attachments, onRemove }) {
  const [previewIndex, setPreviewIndex] = useState(null);
  if (attachments.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {attachments.map((attachment, index) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          onPress={() => setPreviewIndex(index)}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
      {previewIndex !== null && (
        <AttachmentPreview
          attachments={attachments}
          initialIndex={previewIndex}
          onClose={() => setPreviewIndex(null)}
        />
      )}
    </View>
  );
}

export default AttachmentGallery;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
