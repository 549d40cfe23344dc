export const workforceTexts = {};
