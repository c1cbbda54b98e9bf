import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/AppContext';

/** Returns the file's `uri` once it is known, and `isMissing` if there is no file. */
export function useAttachmentUri({ localPath }) {
  const { attachmentFiles } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['attachmentUri', localPath],
    queryFn: () => attachmentFiles.findFileUri(localPath),
    networkMode: 'always',
    staleTime: 0,
  });
  return { uri: data, isMissing: isError || data === null };
}
