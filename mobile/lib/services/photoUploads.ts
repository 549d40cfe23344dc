import { discardFile } from './files';
import { uploadFile } from './uploads';

/** For a form that is submitted online. The local photos stay until `submit` succeeds, for a retry. */
export async function submitWithPhotos<Result>(
  photoIds: string[],
  submit: () => Promise<Result>,
): Promise<Result> {
  for (const id of photoIds) await uploadFile({ id, kind: 'photo' });
  const result = await submit();
  await Promise.all(photoIds.map(discardFile));
  return result;
}
