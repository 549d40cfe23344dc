import { incidents } from './patrol/incidents';
import { patrol } from './patrol/patrol';
import { routes } from './patrol/routes';

export const patrolTexts = { incidents, patrol, routes };
