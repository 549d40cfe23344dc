import { creditRoutes } from '../routes/credit';

export const officeApi = {
  credit: creditRoutes,
};

export type OfficeTopic = 'credit';
