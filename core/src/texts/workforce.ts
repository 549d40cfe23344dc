import { cards } from './workforce/cards';
import { profiles } from './workforce/profiles';

export const workforceTexts = { cards, profiles };
