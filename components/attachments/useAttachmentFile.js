import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/AppContext';

/** Returns `isMissing`, and `imageProps` for expo-image, which is null unless the file can be drawn. */
export function useAttachmentFile({ localPath, fileName, kind }) {
  const { attachmentFiles } = useServices();
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const { data: uri, isError } = useQuery({
    queryKey: ['attachmentUri', localPath],
    queryFn: () => attachmentFiles.findFileUri(localPath),
    networkMode: 'always',
    staleTime: 0,
  });
  const isMissing = isError || uri === null;
  if (kind !== 'image' || isMissing || hasDecodeError) return { isMissing, imageProps: null };

  const imageProps = {
    source: uri,
    accessibilityLabel: fileName,
    cachePolicy: 'memory',
    onError: () => setHasDecodeError(true),
  };
  return { isMissing, imageProps };
}
