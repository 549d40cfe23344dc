import { gateUnitRoutes } from '../routes/gateUnits';
import { visitorRoutes } from '../routes/visitors';

export const gateApi = { gateUnits: gateUnitRoutes, visitors: visitorRoutes };

export type GateTopic = 'gateUnits' | 'visitors';
