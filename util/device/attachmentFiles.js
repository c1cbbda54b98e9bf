/** Attachment files in the document directory. Paths are relative because iOS moves it. */
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const getStoredFile = (localPath) => new File(Paths.document, localPath);

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

export const attachmentFiles = {
  async measurePickedFile(uri) {
    return new File(uri).size;
  },

  async copyPickedFile(uri, localPath) {
    const destination = getStoredFile(localPath);
    destination.parentDirectory.create({ idempotent: true });
    await new File(uri).copy(destination);
  },

  /** Both pickers return a copy in the cache directory, never the user's original. */
  async deletePickedFile(uri) {
    deleteIfExists(new File(uri));
  },

  async deleteFile(localPath) {
    deleteIfExists(getStoredFile(localPath));
  },

  /** Resolves to null if the file is missing. */
  async findFileUri(localPath) {
    const file = getStoredFile(localPath);
    return file.exists ? file.uri : null;
  },

  async openFile({ localPath, mimeType }) {
    const file = getStoredFile(localPath);
    if (Platform.OS === 'android') {
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } else {
      await Share.share({ url: file.uri });
    }
  },
};
