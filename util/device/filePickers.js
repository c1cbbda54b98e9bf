/** Each picker resolves to `{uri, fileName, mimeType}` for each file, or to [] if cancelled. */
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

export const filePickers = {
  /** Resolves to false if access is denied. Android's photo picker has no permission. */
  async requestPhotoAccess() {
    return Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      fileName: fileName || 'Photo',
      mimeType: mimeType || 'image/jpeg',
    }));
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: true,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name || 'File',
      mimeType: mimeType || 'application/octet-stream',
    }));
  },
};
