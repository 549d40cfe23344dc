import { gate } from './gate/gate';
import { gateUnits } from './gate/gateUnits';

export const gateTexts = { gate, gateUnits };
