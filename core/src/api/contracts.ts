import { idNumberRoutes } from '../routes/idNumbers';

export const contractsApi = { idNumbers: idNumberRoutes };

export type ContractsTopic = never;
