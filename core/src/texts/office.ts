import { credit } from './office/credit';
import { approvals } from './office/approvals';
import { office, waiting } from './office/office';
import { scoring } from './office/scoring';
import { feedback } from './office/feedback';
import { issues } from './office/issues';
import { draws, inspections } from './office/inspections';
import { evaluations } from './office/evaluations';

export const officeTexts = {
  evaluations,
  draws,
  inspections,
  issues,
  feedback,
  scoring,
  office,
  waiting,
  approvals,
  credit,
};
