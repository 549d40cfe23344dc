import { accountTexts } from './texts/account';
import { archiveTexts } from './texts/archive';
import { contractsTexts } from './texts/contracts';
import { dutyTexts } from './texts/duty';
import { emergencyTexts } from './texts/emergency';
import { gateTexts } from './texts/gate';
import { generalTexts } from './texts/general';
import { meetingsTexts } from './texts/meetings';
import { officeTexts } from './texts/office';
import { patrolTexts } from './texts/patrol';
import { publishingTexts } from './texts/publishing';
import { workforceTexts } from './texts/workforce';

export const texts = {
  ...accountTexts,
  ...archiveTexts,
  ...contractsTexts,
  ...dutyTexts,
  ...emergencyTexts,
  ...gateTexts,
  ...generalTexts,
  ...meetingsTexts,
  ...officeTexts,
  ...patrolTexts,
  ...publishingTexts,
  ...workforceTexts,
};
