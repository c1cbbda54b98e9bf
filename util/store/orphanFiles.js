/**
 * Deletion of attachment files that no event references.
 *
 * A path is recorded as an orphan candidate before its file is copied, and in the same write
 * that drops it from an event. Only candidates are ever deleted, so an interrupted run leaves no
 * file behind, and an empty or damaged store deletes none.
 */
import { listAttachmentPaths } from '../core/attachments';

const CANDIDATES_KEY = 'orphanCandidates';

/** Returns the records to write, by key, to make `paths` candidates. */
export function planOrphanCandidates(database, paths) {
  if (paths.length === 0) return {};
  return { [CANDIDATES_KEY]: [...new Set([...database.readRecords(CANDIDATES_KEY), ...paths])] };
}

/** `heldPaths` belong to an open draft or a pending Undo, and stay candidates. */
export async function deleteOrphanFiles(database, attachmentFiles, heldPaths) {
  const candidates = database.readRecords(CANDIDATES_KEY);
  const heldCandidates = candidates.filter((path) => heldPaths.has(path));
  if (heldCandidates.length === candidates.length) return;

  const referencedPaths = new Set(listAttachmentPaths(database.readTable('events')));
  const damagedLines = database.listKeys('events').flatMap(database.readDamagedLines);
  const isInUse = (path) =>
    heldPaths.has(path) ||
    referencedPaths.has(path) ||
    damagedLines.some((line) => line.includes(path));
  for (const path of candidates) {
    if (!isInUse(path)) await attachmentFiles.deleteFile(path);
  }
  await database.writeRecords({ [CANDIDATES_KEY]: heldCandidates });
}
