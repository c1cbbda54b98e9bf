export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

const IMAGE_MIME_PATTERN = /^image\/(jpeg|png|gif|webp|avif|heic|heif|bmp)$/;

/** Returns the lowercase extension of `fileName`, or '' unless it is short and alphanumeric. */
function getExtension(fileName) {
  return /\.([a-z0-9]{1,10})$/i.exec(fileName)?.[1].toLowerCase() ?? '';
}

/** The path keeps the extension because iOS selects the viewer by it. */
export function createAttachment(id, { fileName, mimeType, sizeBytes }) {
  const extension = getExtension(fileName);
  return {
    id,
    fileName,
    mimeType,
    sizeBytes,
    localPath: extension ? `attachments/${id}.${extension}` : `attachments/${id}`,
    kind: IMAGE_MIME_PATTERN.test(mimeType) ? 'image' : 'file',
  };
}

export function assignAttachments(event, attachments) {
  return {
    ...event,
    attachments: attachments.map((attachment) => ({ ...attachment, eventId: event.id })),
  };
}

export function listAttachmentPaths(events) {
  return events.flatMap((event) => event.attachments).map(({ localPath }) => localPath);
}

function formatFileSize(sizeBytes) {
  if (sizeBytes < 1024) return `${sizeBytes} B`;
  const kilobytes = Math.round(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** Example: 'PDF file · 1.2 MB'. */
export function describeAttachment({ fileName, sizeBytes }) {
  const extension = getExtension(fileName).toUpperCase();
  return `${extension ? `${extension} file` : 'File'} · ${formatFileSize(sizeBytes)}`;
}
