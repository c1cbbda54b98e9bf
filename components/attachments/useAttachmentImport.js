import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Picks and copies files for one editor. Files that were not saved are deleted on unmount. */
export function useAttachmentImport({ existingCount, onImported }) {
  const { filePickers } = useServices();
  const [importer] = useState(useStores().attachments.createDraftImporter);
  const [status, setStatus] = useState({});
  const { runAction, error: pickerError } = useAsyncAction();

  useEffect(
    () => () => {
      importer.releaseFiles();
    },
    [importer],
  );

  async function importFiles(files) {
    const { attachments, rejections } = await importer.importFiles(files, {
      existingCount,
      onProgress: (progress) => setStatus({ progress }),
    });
    onImported(attachments);
    setStatus({ rejections });
  }

  return {
    ...status,
    pickerError,
    addPhotos: () =>
      runAction(async () => {
        if (await filePickers.requestPhotoAccess())
          await importFiles(await filePickers.pickPhotos());
        else setStatus({ isPhotoAccessDenied: true });
      }),
    addDocuments: () => runAction(async () => importFiles(await filePickers.pickDocuments())),
  };
}
