import { archive } from './archive/archive';
import { licence } from './archive/licence';
import { companyDocuments, transients } from './archive/registers';
import { staffImport } from './archive/staffImport';

export const archiveTexts = { archive, companyDocuments, licence, staffImport, transients };
