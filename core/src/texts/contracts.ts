import { idNumbers } from './contracts/idNumbers';

export const contractsTexts = { idNumbers };
