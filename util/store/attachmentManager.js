/** Copies picked files into app storage, and decides when unreferenced files are deleted. */
import uuid from 'react-native-uuid';
import {
  createAttachment,
  listAttachmentPaths,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../core/attachments';
import { deleteOrphanFiles, planOrphanCandidates } from './orphanFiles';

export function createAttachmentManager({ database, calendar, attachmentFiles, reportError }) {
  const draftPaths = new Set();

  async function deleteUnusedFiles() {
    await database.runExclusive(() => {
      const { lastDeletion } = calendar.getState();
      const undoPaths = lastDeletion ? listAttachmentPaths([lastDeletion.event]) : [];
      const heldPaths = new Set([...draftPaths, ...undoPaths]);
      // After a failure the paths remain candidates for the next call.
      return deleteOrphanFiles(database, attachmentFiles, heldPaths).catch(reportError);
    });
  }

  calendar.subscribe(deleteUnusedFiles);

  /** Returns an importer whose files are kept, even if unsaved, until `releaseFiles` is called. */
  function createDraftImporter() {
    const importedPaths = [];
    let runningImport = null;

    async function importFile(file, attachmentCount) {
      try {
        const sizeBytes = await attachmentFiles.measurePickedFile(file.uri);
        if (sizeBytes > MAX_ATTACHMENT_BYTES) return { reason: 'tooLarge' };
        if (attachmentCount >= MAX_ATTACHMENT_COUNT) return { reason: 'tooMany' };

        const attachment = createAttachment(uuid.v4(), { ...file, sizeBytes });
        const { localPath } = attachment;
        draftPaths.add(localPath);
        importedPaths.push(localPath);
        await database.runExclusive(() =>
          database.writeRecords(planOrphanCandidates(database, [localPath])),
        );
        await attachmentFiles.copyPickedFile(file.uri, localPath);
        return { attachment };
      } catch (error) {
        reportError(error);
        return { reason: 'copyFailed' };
      } finally {
        await attachmentFiles.deletePickedFile(file.uri).catch(reportError);
      }
    }

    async function importInOrder(files, { existingCount, onProgress }) {
      const attachments = [];
      const rejections = [];
      for (const [index, file] of files.entries()) {
        onProgress({ fileNumber: index + 1, fileCount: files.length });
        const { attachment, reason } = await importFile(file, existingCount + attachments.length);
        if (attachment) attachments.push(attachment);
        else rejections.push({ fileName: file.fileName, reason });
      }
      return { attachments, rejections };
    }

    return {
      /** Resolves to `{attachments, rejections}`; never rejects. */
      importFiles(files, options) {
        runningImport = importInOrder(files, options);
        return runningImport;
      },
      async releaseFiles() {
        await runningImport;
        for (const path of importedPaths.splice(0)) draftPaths.delete(path);
        await deleteUnusedFiles();
      },
    };
  }

  return { createDraftImporter, deleteUnusedFiles };
}
