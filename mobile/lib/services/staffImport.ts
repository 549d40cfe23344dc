import {
  getImportPath,
  MAX_IMPORT_MEGABYTES,
  type DateOrder,
  type ImportReport,
} from '@watchround/core/routes/staff';
import { discardFile, storeFile } from './files';
import { pickFile } from './pickers';
import { postFile } from './uploads';

export interface StaffFile {
  name: string;
  uri: string;
  dateOrder?: DateOrder;
}

/** Returns null on cancel. Any type is allowed, because systems disagree on the MIME type of CSV. */
export const pickStaffFile = (): Promise<StaffFile | null> => pickFile('*/*', MAX_IMPORT_MEGABYTES);

/** The file holds ID numbers in clear, so its stored copy is deleted after each request. */
export async function sendStaffFile(
  file: StaffFile,
  { isPreview }: { isPreview: boolean },
): Promise<ImportReport> {
  const fileId = await storeFile(file.uri);
  return postFile<ImportReport>(getImportPath(isPreview, file.dateOrder), fileId).finally(() =>
    discardFile(fileId),
  );
}
