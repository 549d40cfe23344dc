import { audit } from './account/audit';
import { auth } from './account/auth';
import { company } from './account/company';
import { consent } from './account/consent';
import { faces } from './account/faces';
import { inbox } from './account/inbox';
import { people } from './account/people';
import { settings } from './account/settings';
import { tasks } from './account/tasks';

export const accountTexts = {
  audit,
  auth,
  company,
  consent,
  faces,
  inbox,
  people,
  settings,
  tasks,
};
