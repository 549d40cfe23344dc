export const contractsTexts = {};
