import { credit } from './office/credit';
import { approvals } from './office/approvals';
import { office, waiting } from './office/office';
import { scoring } from './office/scoring';

export const officeTexts = { scoring, office, waiting, approvals, credit };
