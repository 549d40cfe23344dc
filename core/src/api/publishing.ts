import { articleRoutes } from '../routes/articles';
import { tenderRoutes } from '../routes/tenders';

export const publishingApi = { articles: articleRoutes, tenders: tenderRoutes };

export type PublishingTopic = 'articles' | 'tenders' | 'tenderSubscription';
