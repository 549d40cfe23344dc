import { accountTexts } from './texts/account';
import { dutyTexts } from './texts/duty';
import { emergencyTexts } from './texts/emergency';
import { generalTexts } from './texts/general';
import { meetingsTexts } from './texts/meetings';
import { officeTexts } from './texts/office';
import { patrolTexts } from './texts/patrol';

export const texts = {
  ...accountTexts,
  ...dutyTexts,
  ...emergencyTexts,
  ...generalTexts,
  ...meetingsTexts,
  ...officeTexts,
  ...patrolTexts,
};
