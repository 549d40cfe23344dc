import { cardGatewayHandlers } from '../modules/cards/gateway';
import { cardHandlers } from '../modules/cards/handlers';
import { profileHandlers } from '../modules/profiles/handlers';
import type { Job } from '../platform/jobs';

export const workforceAreaHandlers = {
  cardGateway: cardGatewayHandlers,
  cards: cardHandlers,
  profiles: profileHandlers,
};

export const workforceAreaJobs: Job[] = [];
