import { articleHandlers } from '../modules/publishing/articles';
import { fanOutTenderJob, notifySubscribersJob } from '../modules/publishing/subscriptions';
import { tenderHandlers } from '../modules/publishing/tenders';
import type { Job } from '../platform/jobs';

export const publishingAreaHandlers = { articles: articleHandlers, tenders: tenderHandlers };

export const publishingAreaJobs: Job[] = [fanOutTenderJob, notifySubscribersJob];
