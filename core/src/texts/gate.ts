export const gateTexts = {};
