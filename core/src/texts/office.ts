import { credit } from './office/credit';

export const officeTexts = { credit };
