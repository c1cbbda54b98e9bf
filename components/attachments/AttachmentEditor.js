import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useServices } from '../../context/AppContext';
import { MAX_ATTACHMENT_COUNT } from '../../util/core/attachments';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import Notice from '../ui/Notice';
import Progress from '../ui/Progress';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import AttachmentGallery from './AttachmentGallery';

const REJECTION_MESSAGES = {
  tooLarge: 'File too large (max 25 MB).',
  tooMany: `An event can have up to ${MAX_ATTACHMENT_COUNT} attachments.`,
  copyFailed: 'Couldn’t copy the file. It may be missing, or your phone’s storage may be full.',
};

/** `importState` comes from useAttachmentImport. */
function AttachmentEditor({ attachments, isRecurring, importState, onRemove }) {
  const { links } = useServices();
  const { progress, rejections = [], isPhotoAccessDenied, pickerError } = importState;
  const reasons = [...new Set(rejections.map(({ reason }) => reason))];
  const listFileNames = (reason) =>
    rejections.filter((item) => item.reason === reason).map(({ fileName }) => fileName);

  return (
    <>
      <SectionTitle>Attachments</SectionTitle>
      {isRecurring && (
        <Text variant="secondary" tone="softInk">
          Attachments belong to the whole series.
        </Text>
      )}
      {reasons.map((reason) => (
        <Notice
          key={reason}
          message={REJECTION_MESSAGES[reason]}
          detail={`Not added: ${listFileNames(reason).join(', ')}`}
        />
      ))}
      {isPhotoAccessDenied && (
        <Notice
          message="Dayribbon can’t access your photos."
          detail="Allow Photos for Dayribbon in system settings. Files still works."
          actionLabel="Open settings"
          onAction={links.openSystemSettings}
        />
      )}
      <Notice message={pickerError && 'Couldn’t get that selection. Try again.'} />
      <AttachmentGallery attachments={attachments} onRemove={onRemove} />
      {progress ? (
        <Progress label={`Adding ${progress.fileNumber} of ${progress.fileCount}…`} />
      ) : (
        <ButtonRow>
          <Button icon={ImageIcon} label="Photo library" onPress={importState.addPhotos} />
          <Button icon={Paperclip} label="Files" onPress={importState.addDocuments} />
        </ButtonRow>
      )}
    </>
  );
}

export default AttachmentEditor;
