export const emergencyTexts = {};
