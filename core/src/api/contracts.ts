import { contractRoutes } from '../routes/contracts';
import { idNumberRoutes } from '../routes/idNumbers';
import { signingRoutes } from '../routes/signing';

export const contractsApi = {
  contracts: contractRoutes,
  idNumbers: idNumberRoutes,
  signing: signingRoutes,
};

export type ContractsTopic = 'contracts';
