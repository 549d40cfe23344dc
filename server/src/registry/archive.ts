import { companyDocumentHandlers } from '../modules/archive/documents';
import { staffHandlers } from '../modules/archive/staff';
import { staffSubmissionHandlers } from '../modules/archive/submissions';
import { transientHandlers } from '../modules/archive/transients';
import type { Job } from '../platform/jobs';

export const archiveAreaHandlers = {
  companyDocuments: companyDocumentHandlers,
  staff: staffHandlers,
  staffSubmissions: staffSubmissionHandlers,
  transients: transientHandlers,
};

export const archiveAreaJobs: Job[] = [];
