import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { filePickers } from '../../util/device/filePickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

test('a denied photo permission blocks the picker on iOS only', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await filePickers.requestPhotoAccess()).toBe(Platform.OS === 'android');
});

test('a photo without name or type gets defaults', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///1', fileName: null }] });
  expect(await filePickers.pickPhotos()).toEqual([
    { uri: 'file:///1', fileName: 'Photo', mimeType: 'image/jpeg' },
  ]);
});

test('a cancelled picker returns no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePickers.pickDocuments()).toEqual([]);
});
