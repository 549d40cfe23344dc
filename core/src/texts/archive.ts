export const archiveTexts = {};
