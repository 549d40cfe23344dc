import { accountTexts } from './texts/account';
import { dutyTexts } from './texts/duty';
import { generalTexts } from './texts/general';
import { officeTexts } from './texts/office';
import { patrolTexts } from './texts/patrol';

export const texts = {
  ...accountTexts,
  ...dutyTexts,
  ...generalTexts,
  ...officeTexts,
  ...patrolTexts,
};
