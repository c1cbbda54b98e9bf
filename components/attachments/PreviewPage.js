import { Image } from 'expo-image';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { ScrollView, StyleSheet } from 'react-native';
import { describeAttachment } from '../../util/core/attachments';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import { useAttachmentFile } from './useAttachmentFile';

function PreviewPage({ attachment, onOpen }) {
  const { isMissing, imageProps } = useAttachmentFile(attachment);
  const { fileName } = attachment;

  if (imageProps) {
    return <Image {...imageProps} accessible contentFit="contain" style={styles.fill} />;
  }

  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {isMissing ? (
        <EmptyState icon={FileX} title={fileName} message="This file is no longer on this phone." />
      ) : (
        <EmptyState icon={FileText} title={fileName} message={describeAttachment(attachment)}>
          <Button variant="primary" icon={ExternalLink} label="Open" onPress={onOpen} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

export default PreviewPage;

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'center' },
});
