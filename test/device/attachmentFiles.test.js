import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';
import { attachmentFiles } from '../../util/device/attachmentFiles';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const LOCAL_PATH = 'attachments/a1.pdf';
let pickedFile;

beforeEach(async () => {
  pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('content');
  await attachmentFiles.deleteFile(LOCAL_PATH);
  await attachmentFiles.copyPickedFile(pickedFile.uri, LOCAL_PATH);
});

test('measures the picked file', async () => {
  expect(await attachmentFiles.measurePickedFile(pickedFile.uri)).toBe(7);
});

test('the copy in the document directory outlives the picked file', async () => {
  await attachmentFiles.deletePickedFile(pickedFile.uri);
  expect(pickedFile.exists).toBe(false);
  expect(await new File(Paths.document, LOCAL_PATH).text()).toBe('content');
});

test('a deleted file has no URI', async () => {
  await attachmentFiles.deleteFile(LOCAL_PATH);
  expect(await attachmentFiles.findFileUri(LOCAL_PATH)).toBeNull();
});

test('hands the file to the viewer of the platform', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://files/a1.pdf');
  const { uri } = new File(Paths.document, LOCAL_PATH);
  await attachmentFiles.openFile({ localPath: LOCAL_PATH, mimeType: 'application/pdf' });
  expect([...share.mock.calls, ...startActivityAsync.mock.calls]).toEqual(
    Platform.select({
      ios: [[{ url: uri }]],
      android: [
        [
          'android.intent.action.VIEW',
          { data: 'content://files/a1.pdf', type: 'application/pdf', flags: 1 },
        ],
      ],
    }),
  );
});
