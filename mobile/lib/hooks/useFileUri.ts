import { useEffect, useState } from 'react';
import { getFileUri } from '@/lib/services/files';

/** The local URI of a file that has not been uploaded yet. */
export function useFileUri(mediaId: string): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => void getFileUri(mediaId).then(setUri), [mediaId]);
  return uri;
}
