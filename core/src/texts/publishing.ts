import { culture, publications, tenders } from './publishing/publications';

export const publishingTexts = { culture, publications, tenders };
