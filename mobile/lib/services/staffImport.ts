import {
  getImportPath,
  MAX_IMPORT_MEGABYTES,
  type DateOrder,
  type ImportReport,
} from '@watchround/core/routes/staff';
import { getDocumentAsync } from 'expo-document-picker';
import { translate } from '@/lib/utils/text';
import { discardFile, keepFile } from './files';
import { postFile } from './uploads';

export interface StaffFile {
  name: string;
  uri: string;
  dateOrder?: DateOrder;
}

/** Returns null on cancel. Any type is allowed, because systems disagree on the MIME type of CSV. */
export async function pickStaffFile(): Promise<StaffFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_IMPORT_MEGABYTES * 2 ** 20)
    throw new Error(translate('media.tooLarge', { limit: MAX_IMPORT_MEGABYTES }));
  return { name: asset.name, uri: asset.uri };
}

/** The file holds ID numbers in clear, so its stored copy is deleted after each request. */
export async function sendStaffFile(
  file: StaffFile,
  { isPreview }: { isPreview: boolean },
): Promise<ImportReport> {
  const fileId = await keepFile(file.uri);
  return postFile<ImportReport>(getImportPath(isPreview, file.dateOrder), fileId).finally(() =>
    discardFile(fileId),
  );
}
