import { incidents } from './patrol/incidents';
import { onPost } from './patrol/onPost';
import { patrol } from './patrol/patrol';
import { patrolReports } from './patrol/patrolReports';
import { rounds } from './patrol/rounds';
import { routes } from './patrol/routes';

export const patrolTexts = { incidents, onPost, patrol, patrolReports, rounds, routes };
