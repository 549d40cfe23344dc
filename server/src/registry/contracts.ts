import { prepareDocumentJob } from '../modules/contracts/documents';
import { contractHandlers, signingHandlers } from '../modules/contracts/handlers';
import { signingReminderJob } from '../modules/contracts/reminders';
import { sealContractJob } from '../modules/contracts/sealing';
import { idNumberHandlers } from '../modules/idNumbers';
import type { Job } from '../platform/jobs';

export const contractsAreaHandlers = {
  contracts: contractHandlers,
  idNumbers: idNumberHandlers,
  signing: signingHandlers,
};

export const contractsAreaJobs: Job[] = [prepareDocumentJob, sealContractJob, signingReminderJob];
