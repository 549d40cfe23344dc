import { cardGatewayRoutes } from '../routes/cardGateway';
import { cardRoutes } from '../routes/cards';
import { profileRoutes } from '../routes/profiles';

export const workforceApi = {
  cardGateway: cardGatewayRoutes,
  cards: cardRoutes,
  profiles: profileRoutes,
};

export type WorkforceTopic = 'cardGatewayKey' | 'cards' | 'profileCodes';
