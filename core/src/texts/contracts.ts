import { contractDocuments } from './contracts/contractDocuments';
import { contracts } from './contracts/contracts';
import { evidence } from './contracts/evidence';
import { idNumbers } from './contracts/idNumbers';
import { signing } from './contracts/signing';

export const contractsTexts = { contractDocuments, contracts, evidence, idNumbers, signing };
