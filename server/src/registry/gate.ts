import { storeVisitorFaceJob } from '../modules/gate/faceMatching';
import { gateUnitHandlers } from '../modules/gate/units';
import { flagOvernightVisitorJob, visitorHandlers } from '../modules/gate/visitors';
import type { Job } from '../platform/jobs';

export const gateAreaHandlers = { gateUnits: gateUnitHandlers, visitors: visitorHandlers };

export const gateAreaJobs: Job[] = [flagOvernightVisitorJob, storeVisitorFaceJob];
