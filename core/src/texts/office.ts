import { credit } from './office/credit';
import { approvals } from './office/approvals';
import { office, waiting } from './office/office';
import { scoring } from './office/scoring';
import { feedback } from './office/feedback';

export const officeTexts = { feedback, scoring, office, waiting, approvals, credit };
