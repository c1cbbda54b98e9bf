/** The attachmentFiles service on IndexedDB, because expo-file-system has no web support. */
import { del, get, set } from 'idb-keyval';

const objectUrls = new Map();

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

async function findFileUri(localPath) {
  const blob = await get(localPath);
  if (!blob) return null;
  if (!objectUrls.has(localPath)) objectUrls.set(localPath, URL.createObjectURL(blob));
  return objectUrls.get(localPath);
}

export const browserAttachmentFiles = {
  measurePickedFile: async (uri) => (await readBlob(uri)).size,
  copyPickedFile: async (uri, localPath) => set(localPath, await readBlob(uri)),
  deletePickedFile: async (uri) => URL.revokeObjectURL(uri),
  deleteFile: (localPath) => del(localPath),
  findFileUri,
  /** Downloads the file; an HTML file opened in a tab would run scripts on the app's origin. */
  async openFile({ localPath, fileName }) {
    const link = document.createElement('a');
    link.href = await findFileUri(localPath);
    link.download = fileName;
    link.click();
  },
};
