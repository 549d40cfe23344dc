import { licence } from './archive/licence';

export const archiveTexts = { licence };
