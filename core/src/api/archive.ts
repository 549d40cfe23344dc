import { companyDocumentRoutes } from '../routes/companyDocuments';
import { staffRoutes, staffSubmissionRoutes } from '../routes/staff';
import { transientRoutes } from '../routes/transients';

export const archiveApi = {
  companyDocuments: companyDocumentRoutes,
  staff: staffRoutes,
  staffSubmissions: staffSubmissionRoutes,
  transients: transientRoutes,
};

export type ArchiveTopic = 'companyDocuments' | 'transients';
